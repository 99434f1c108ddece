import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useReducedMotion } from './accessibility';
import { radius, useTheme } from './theme';

const useNativeDriver = Platform.OS !== 'web';

/** A tick for the dark panel. It keeps rippling, which a screenshot cannot do. */
export function Tick({ size = 88 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isStill) return;
    const ripple = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 1600,
        easing: Easing.out(Easing.quad),
        isInteraction: false,
        useNativeDriver,
      }),
    );
    ripple.start();
    return () => ripple.reset();
  }, [isStill, phase]);

  const over = (inputRange: number[], outputRange: number[]): Animated.AnimatedNode =>
    phase.interpolate({ inputRange, outputRange });
  const ring = {
    backgroundColor: colors.onPanel,
    opacity: over([0, 1], [0.5, 0]),
    transform: [{ scale: over([0, 1], [1, 1.55]) }],
  };
  const beat = { transform: [{ scale: over([0, 0.25, 0.6, 1], [1, 1.1, 1, 1]) }] };
  return (
    <View aria-hidden testID="tick" style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, ring]} />
      <Animated.View style={beat}>
        <Svg width={size} height={size} viewBox="0 0 88 88">
          <Circle cx={44} cy={44} r={44} fill={colors.onPanel} />
          <Path
            d="M25 45.5 38.5 59 64 31"
            fill="none"
            stroke={colors.panel}
            strokeWidth={9}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { borderRadius: radius.round } });
