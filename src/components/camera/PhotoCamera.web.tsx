import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { CameraVideo, isShowingCamera } from './CameraVideo.web';
import { photoFormat } from './photoFormat';
import type { PhotoCameraProps } from './types';

const firstFrameTimeoutMs = 5_000;

/** The shutter can be pressed while the camera is still starting. */
function firstFrame(video: HTMLVideoElement): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener('loadeddata', resolve, { once: true });
    setTimeout(() => reject(new Error('The camera shows no picture')), firstFrameTimeoutMs);
  });
}

function encodeFrame(video: HTMLVideoElement): Promise<Blob> {
  const { videoWidth, videoHeight } = video;
  const scale = Math.min(1, photoFormat.size.height / Math.max(videoWidth, videoHeight));
  const canvas = new OffscreenCanvas(videoWidth * scale, videoHeight * scale);
  canvas.getContext('2d')!.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: photoFormat.type, quality: photoFormat.quality });
}

export function PhotoCamera({ ref, ...view }: PhotoCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      const preview = video.current!;
      if (!isShowingCamera(preview)) await firstFrame(preview);
      const jpeg = await encodeFrame(preview);
      const file = new File([jpeg], photoFormat.name, { type: photoFormat.type });
      return { uri: URL.createObjectURL(file), file };
    },
  }));

  return <CameraVideo {...view} video={video} />;
}
