import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../../../scripts/lib/programs.js';

/** A page that was not granted the camera is denied it. One that was sees the y4m video. */
export function chromiumOptions(cameraVideo?: string): LaunchOptions {
  const camera = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${cameraVideo}`,
  ];
  return {
    executablePath: findChromium(),
    args: ['--deny-permission-prompts', '--disable-gpu', ...(cameraVideo ? camera : [])],
  };
}
