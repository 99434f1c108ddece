import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from './theme';

const doubleTapMs = 400;

/** For buttons that appear under a finger: the second half of a double tap must not press them. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View pointerEvents={isArmed ? 'auto' : 'none'} style={{ gap: space.s }}>
      {children}
    </View>
  );
}
