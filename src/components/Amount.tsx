import { useState, type ReactElement } from 'react';
import { Text, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { formatYen } from '../utils/yen';
import { space, useTheme, type ColorName } from './theme';

// The widest bold digit among the system typefaces, and a comma, in ems.
const digitEms = 0.7;
const commaEms = 0.38;

/** The size at which `text` fills no more than the measured width: amounts shrink, never cut. */
export function useFittedSize(
  text: string,
  size: number,
): { fontSize: number; onLayout: (event: LayoutChangeEvent) => void } {
  const { textScale } = useTheme();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * space.xxl);
  const commas = text.split(',').length - 1;
  const ems = (text.length - commas) * digitEms + commas * commaEms;
  return {
    fontSize: Math.floor(Math.min(size * Math.min(textScale, 1.3), width / ems)),
    // A screen under another one measures zero.
    onLayout: ({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known),
  };
}

interface Props {
  yen: number;
  sign?: '+' | '−' | '';
  size?: number;
  color?: ColorName;
  align?: 'left' | 'center';
  testID?: string;
}

export function Amount({
  yen,
  sign = '',
  size = 52,
  color = 'text',
  align = 'center',
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const text = sign + formatYen(yen);
  const { fontSize, onLayout } = useFittedSize(text, size);
  return (
    <View onLayout={onLayout} style={{ alignSelf: 'stretch' }}>
      <Text
        testID={testID}
        allowFontScaling={false}
        style={{
          color: colors[color],
          fontSize,
          lineHeight: Math.round(fontSize * 1.2),
          fontWeight: '700',
          fontVariant: ['tabular-nums'],
          textAlign: align,
        }}
      >
        {text}
      </Text>
    </View>
  );
}
