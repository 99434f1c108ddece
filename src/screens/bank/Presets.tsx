import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radius, space, useTheme } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import type { TypedAmount } from '../parts/AmountEntry';

interface Props {
  presets: { yen: number; label: string }[];
  amount: TypedAmount;
}

/** The chosen one is marked, because on a small screen the amount may have scrolled out of view. */
export function Presets({ presets, amount }: Props): ReactElement {
  const { colors, isShort } = useTheme();
  const flexBasis = isShort ? '40%' : '20%';
  return (
    <View style={styles.presets}>
      {presets.map(({ yen, label }) => {
        const isChosen = yen === amount.yen;
        const backgroundColor = isChosen ? colors.brand : colors.brandTint;
        return (
          <Touchable
            key={yen}
            label={label}
            onPress={() => amount.type(String(yen))}
            style={[styles.preset, { flexBasis, backgroundColor }]}
          >
            <Text color={isChosen ? 'onBrand' : 'brand'} bold maxScale={1.5}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
