import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

interface Props {
  label: string;
  /** How many of `count` parts are filled. */
  filled: number;
  count: number;
}

export function Steps({ label, filled, count }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      <View style={styles.parts}>
        {Array.from({ length: count }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              styles.part,
              { backgroundColor: colors[index < filled ? 'brand' : 'line'] },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color="quiet" bold>
        {label}
      </Text>
    </View>
  );
}

export function Countdown({ label, filled, count }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      <View style={[styles.bar, { backgroundColor: colors.line }]}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * filled) / count}%`, backgroundColor: colors.brand },
          ]}
        />
      </View>
      <Text role="timer" color="quiet" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  parts: { flexDirection: 'row', gap: space.xs },
  part: { flex: 1 },
  bar: { height: 6, borderRadius: radius.round },
});
