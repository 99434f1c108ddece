import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radius, space, useTheme } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

interface Props {
  presets: { yen: number; label: string }[];
  onChoose: (typed: string) => void;
}

export function Presets({ presets, onChoose }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.presets}>
      {presets.map(({ yen, label }) => (
        <Touchable
          key={yen}
          label={label}
          onPress={() => onChoose(String(yen))}
          style={[styles.preset, { backgroundColor: colors.brandTint }]}
        >
          <Text color="brand" bold maxScale={1.5}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  preset: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
