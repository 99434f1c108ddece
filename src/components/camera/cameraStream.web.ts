import { photoFormat } from './photoFormat';

export function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: photoFormat.size.height } },
  });
}

export function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Calls back when a camera is plugged in or out, until the signal aborts. */
export function onCamerasChanged(listener: () => void, signal: AbortSignal): void {
  // Browsers offer no cameras at all to a page that came over plain HTTP.
  navigator.mediaDevices?.addEventListener('devicechange', listener, { signal });
}
