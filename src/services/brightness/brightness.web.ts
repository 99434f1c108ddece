import type { Brightness } from './types';

/** A page cannot set the screen's brightness. */
export const brightness: Brightness = {
  maximise: () => Promise.resolve(),
  restore: () => Promise.resolve(),
};
