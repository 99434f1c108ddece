import JsBarcode from 'jsbarcode';
import { memo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path, Rect } from 'react-native-svg';
import { codeColors } from './theme';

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
