import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radius, space, useTheme } from './theme';

interface Props {
  /** Above the perforation. */
  face: ReactNode;
  stub: ReactNode;
  /** Sold out, ended or used up. */
  isSpent?: boolean;
}

const notch = 22;

export function Ticket({ face, stub, isSpent = false }: Props): ReactElement {
  const { colors } = useTheme();
  const edge = { borderColor: colors.line };
  const paper = { backgroundColor: isSpent ? colors.quietTint : colors.couponTint };
  const hole = <View style={[styles.notch, edge, { backgroundColor: colors.ground }]} />;
  return (
    <View style={styles.ticket}>
      <View style={[styles.half, styles.face, edge, paper]}>{face}</View>
      <View aria-hidden style={styles.perforation}>
        {hole}
        <View style={styles.dashes}>
          {/* On a phone, an Svg takes its height only together with a width. */}
          <Svg width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.line}
              strokeWidth={2}
              strokeDasharray="6 5"
            />
          </Svg>
        </View>
        {hole}
      </View>
      <View style={[styles.half, styles.stub, edge, { backgroundColor: colors.card }]}>{stub}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: 'hidden', borderRadius: radius.card },
  half: { gap: space.xs, padding: space.l, borderWidth: 1 },
  face: {
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  stub: {
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  perforation: { flexDirection: 'row', alignItems: 'center', margin: -notch / 2, zIndex: 1 },
  notch: { width: notch, height: notch, borderRadius: radius.round, borderWidth: 1 },
  dashes: { flex: 1 },
});
