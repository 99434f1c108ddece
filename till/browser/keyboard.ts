import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** A barcode reader's Enter follows its last digit at once; a person's does not. */
const readerPauseMs = 500;

function useKeyDown(listener: (event: KeyboardEvent) => void): void {
  const onKeyDown = useEffectEvent(listener);
  useEffect(() => {
    const mounted = new AbortController();
    addEventListener('keydown', (event) => onKeyDown(event), {
      capture: true,
      signal: mounted.signal,
    });
    return () => mounted.abort();
  }, []);
}

const isDigit = ({ key }: KeyboardEvent): boolean => /^\d$/.test(key);
const isSheetOpen = (): boolean => document.querySelector('[aria-modal=true]') !== null;

/**
 * Sends digits to the field inside `area` wherever the focus is, because a barcode reader types
 * blindly. Focusing it beforehand would raise a phone's keyboard over the camera.
 */
export function useDigitCatcher(): {
  area: RefObject<View | null>;
  field: () => HTMLInputElement | null | undefined;
} {
  const area = useRef<View>(null);
  const field = () => (area.current as HTMLElement | null)?.querySelector('input');
  useKeyDown((event) => {
    if (isDigit(event) && !isSheetOpen()) field()?.focus();
  });
  return { area, field };
}

/** For the Enter key pressed by a person, with no control in focus. */
export function useEnterKey(onEnter: () => void): void {
  const lastDigitAtMs = useRef(performance.now());
  useKeyDown((event) => {
    if (isDigit(event)) lastDigitAtMs.current = event.timeStamp;
    const isByHand = !event.repeat && event.timeStamp - lastDigitAtMs.current > readerPauseMs;
    if (event.key === 'Enter' && isByHand && event.target === document.body) onEnter();
  });
}
