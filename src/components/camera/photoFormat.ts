/** Sharp enough to read an ID document, and about 1 MB: far below the server's limit. */
export const photoFormat = {
  size: { width: 1440, height: 1920 },
  quality: 0.85,
  type: 'image/jpeg',
  name: 'photo.jpg',
} as const;
