import JsBarcode from 'jsbarcode';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path, Rect } from 'react-native-svg';
import { inFours } from '../utils/digits';
import { codeColors, radius, space, useTheme } from './theme';

interface Props {
  value: string;
  label: string;
  width: number;
}

export const QrCode = memo(function QrCode({ value, label, width }: Props) {
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode
        value={value}
        size={width}
        quietZone={width / 8}
        color={codeColors.ink}
        backgroundColor={codeColors.paper}
      />
    </View>
  );
});

const quietModules = 10;
const barHeight = 64;

/** Code128, for a till whose reader cannot read QR codes. */
export const Barcode = memo(function Barcode({ value, label, width }: Props) {
  const encoded = { encodings: [] as { data: string }[] };
  JsBarcode(encoded, value, { format: 'CODE128' });
  const modules = encoded.encodings.map(({ data }) => data).join('');
  const bars = [...modules.matchAll(/1+/g)].map(
    ({ 0: bar, index }) => `M${quietModules + index} 0h${bar.length}v1h-${bar.length}z`,
  );
  const span = modules.length + 2 * quietModules;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={barHeight} viewBox={`0 0 ${span} 1`} preserveAspectRatio="none">
        <Rect width={span} height={1} fill={codeColors.paper} />
        <Path d={bars.join('')} fill={codeColors.ink} />
      </Svg>
    </View>
  );
});

/** A code's digits, for typing in by hand. They are as large as one line of `width` allows. */
export function CodeDigits({
  digits,
  width,
  testID,
}: {
  digits: string;
  width: number;
  testID?: string;
}): ReactElement {
  const text = inFours(digits);
  const fontSize = Math.min(36, Math.floor(width / (text.length * 0.66)));
  return (
    <Text testID={testID} allowFontScaling={false} style={[styles.digits, { fontSize }]}>
      {text}
    </Text>
  );
}

/** The white card that codes are shown on. */
export function CodePaper({
  minHeight,
  children,
}: {
  minHeight?: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.paper, { minHeight, borderColor: colors.line }]}>{children}</View>;
}

const styles = StyleSheet.create({
  digits: { color: codeColors.ink, fontWeight: '700', fontVariant: ['tabular-nums'] },
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingTop: space.l,
    paddingBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.panel,
    backgroundColor: codeColors.paper,
  },
});
