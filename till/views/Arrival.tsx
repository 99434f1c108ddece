import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../src/components/Amount';
import { Button } from '../../src/components/Button';
import { Text } from '../../src/components/Text';
import { space } from '../../src/components/theme';
import { WavePanel } from '../../src/components/WavePanel';
import { formatClock } from '../../src/utils/dates';
import type { Counter } from '../state/Counter';
import { texts } from '../texts';

/** The newest sticker payment, in the server's word: a forged screen has no match here. */
export const Arrival = observer(function Arrival({ counter }: { counter: Counter }) {
  const { receiptNo, arrival: words } = texts();
  const [newest, ...others] = counter.arrivals;
  if (!newest) return null;
  return (
    <WavePanel style={styles.panel}>
      <View key={newest.id} role="alert" style={styles.words}>
        <Text color="onPanelQuiet" variant="caption" bold>
          {words.title} · {formatClock(newest.createdAt)}
        </Text>
        <Amount yen={newest.amount} size={44} color="onPanel" align="left" />
        <Text variant="heading" color="onPanel">
          {receiptNo} {newest.receiptNo}
        </Text>
        <Text color="onPanelQuiet" variant="caption">
          {others.length > 0 ? words.more(others.length) : words.help}
        </Text>
      </View>
      <Button
        variant="secondary"
        label={words.acknowledge}
        onPress={() => counter.acknowledgeArrivals()}
      />
    </WavePanel>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    margin: space.l,
    marginBottom: 0,
  },
  words: { flex: 1 },
});
