import { useEffect, useRef } from 'react';
import type { CodeScannerProps } from './types';

type FrameHandler = (barcodes: readonly { rawValue?: string }[]) => void;

/** A decoder sees a code in every frame, and may still deliver one after it was stopped. */
export function useCodeReporter({ active, onCode }: CodeScannerProps): FrameHandler {
  const reported = useRef(new Set<string>());
  useEffect(() => reported.current.clear(), [active]);

  return (barcodes) => {
    if (!active) return;
    const code = barcodes
      .map(({ rawValue }) => rawValue?.trim())
      .find((text) => text && !reported.current.has(text));
    if (!code) return;
    reported.current.add(code);
    onCode(code);
  };
}
