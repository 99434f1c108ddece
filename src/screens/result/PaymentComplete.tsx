import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '#contract/entities';
import { useAnnouncement } from '../../components/accessibility';
import { Amount } from '../../components/Amount';
import { Text } from '../../components/Text';
import { space, useTheme } from '../../components/theme';
import { Tick } from '../../components/Tick';
import { WavePanel } from '../../components/WavePanel';
import { useTexts } from '../../modules/texts';
import { useAppModules } from '../../modules/wiring';
import { formatClock } from '../../utils/dates';
import { formatYen } from '../../utils/yen';

/** What the attendant reads. The tick and the clock move, so a screenshot cannot pass for it. */
export function PaymentComplete({ transaction }: { transaction: Transaction }): ReactElement {
  const { history, result } = useTexts();
  const { isCramped } = useTheme();
  const { amount, storeName, receiptNo } = transaction;
  useAnnouncement([result.completed.payment, formatYen(amount), storeName].join(', '));
  return (
    <>
      <WavePanel style={styles.panel}>
        <Tick size={isCramped ? 56 : 88} />
        <View role="alert" style={styles.words}>
          <Text role="heading" variant="title" color="onPanel" centered maxScale={1.1}>
            {result.completed.payment}
          </Text>
          <Amount testID="paid-amount" yen={amount} size={64} color="onPanel" />
          <Text variant="title" color="onPanel" centered maxScale={1.2}>
            {storeName}
          </Text>
        </View>
        <View style={styles.proofs}>
          <Proof label={result.timeNow} value={useRunningClock()} testID="running-clock" />
          <Proof label={history.detail.receiptNo} value={receiptNo ?? ''} testID="receipt-no" />
        </View>
      </WavePanel>
      <Text bold centered>
        {result.showAttendant}
      </Text>
    </>
  );
}

function Proof({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID: string;
}): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="onPanelQuiet" centered maxScale={1.2}>
        {label}
      </Text>
      <Text testID={testID} variant="title" color="onPanel" centered maxScale={1.1}>
        {value}
      </Text>
    </View>
  );
}

const clockRedrawMs = 250;

/** The server's time, which is also the till's, whatever the phone's own clock says. */
function useRunningClock(): string {
  const { connection } = useAppModules();
  const [time, setTime] = useState(() => formatClock(connection.clock.nowMs()));
  useEffect(() => {
    void connection.check();
    const timer = setInterval(() => setTime(formatClock(connection.clock.nowMs())), clockRedrawMs);
    return () => clearInterval(timer);
  }, [connection]);
  return time;
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.l },
  words: { alignSelf: 'stretch', gap: space.xs },
  proofs: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: space.m,
  },
});
