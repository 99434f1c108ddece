import { getBrightnessLevel, setBrightnessLevel } from '@adrianso/react-native-device-brightness';
import { inTurn } from '../inTurn';
import type { Brightness } from './types';

const maximum = 1;
/** A phone applies a level on its UI thread, a moment after the call has returned. */
const applyDelayMs = 1_000;

const queue = inTurn();
let screen:
  | { state: 'untouched' }
  | { state: 'maximised'; usualLevel: number }
  | { state: 'restored'; usualLevel: number; atMs: number } = { state: 'untouched' };

/** On Android this is -1 while the window follows the system, and -1 is what restores that. */
async function readUsualLevel(): Promise<number> {
  const level = await getBrightnessLevel();
  if (level !== maximum || screen.state !== 'restored') return level;
  return Date.now() - screen.atMs < applyDelayMs ? screen.usualLevel : level;
}

export const brightness: Brightness = {
  maximise: () =>
    queue(async () => {
      if (screen.state === 'maximised') return;
      screen = { state: 'maximised', usualLevel: await readUsualLevel() };
      await setBrightnessLevel(maximum);
    }),
  restore: () =>
    queue(async () => {
      if (screen.state !== 'maximised') return;
      const { usualLevel } = screen;
      await setBrightnessLevel(usualLevel);
      screen = { state: 'restored', usualLevel, atMs: Date.now() };
    }),
};
