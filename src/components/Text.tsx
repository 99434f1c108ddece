import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useTheme, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** Caps the growth of words that stay on screen while the rest scrolls. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  bold = false,
  centered = false,
  maxScale = Infinity,
  style,
  ...rest
}: Props): ReactElement {
  const { colors, textScale } = useTheme();
  const { size, maxSize, weight } = typeScale[variant];
  const fontSize = Math.min(size * Math.min(textScale, maxScale), maxSize);
  return (
    <NativeText
      // The theme has already applied the phone's text size.
      allowFontScaling={false}
      style={[
        {
          color: colors[color],
          fontSize,
          lineHeight: Math.round(fontSize * (fontSize > 22 ? 1.3 : 1.45)),
          fontWeight: bold ? '700' : weight,
          fontVariant: ['tabular-nums'],
        },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
