import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { codeColors, radius } from './theme';

const frames = {
  code: { width: 100, height: 100, inset: 18 },
  card: { width: 140, height: 100, inset: 10 },
};

interface Props {
  shape: keyof typeof frames;
  /** The camera view, filling its parent. */
  children: ReactNode;
}

export function Viewfinder({ shape, children }: Props): ReactElement {
  const { width, height, inset } = frames[shape];
  const [right, bottom] = [width - inset, height - inset];
  const corners = [
    `M${inset} ${inset + 14}v-10q0-4 4-4h10`,
    `M${right} ${inset + 14}v-10q0-4-4-4h-10`,
    `M${inset} ${bottom - 14}v10q0 4 4 4h10`,
    `M${right} ${bottom - 14}v10q0 4-4 4h-10`,
  ].join('');
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio: width / height }]}>
      {children}
      <Svg
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${width} ${height}`}
        fill="none"
        strokeLinecap="round"
      >
        <Path d={corners} stroke={codeColors.ink} strokeOpacity={0.4} strokeWidth={2.6} />
        <Path d={corners} stroke={codeColors.paper} strokeWidth={1.6} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    borderRadius: radius.panel,
    overflow: 'hidden',
    backgroundColor: codeColors.ink,
  },
});
