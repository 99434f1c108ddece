import { observer } from 'mobx-react';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoreTransaction } from '#contract/entities';
import type { DayTotals } from '#contract/routes/merchant';
import { Amount } from '../../src/components/Amount';
import { Button } from '../../src/components/Button';
import { Card, RowCard } from '../../src/components/Card';
import { Icon } from '../../src/components/Icon';
import { Fact } from '../../src/components/Row';
import { Screen, Spacer } from '../../src/components/Screen';
import { Sheet } from '../../src/components/Sheet';
import { Status } from '../../src/components/Status';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { formatDay } from '../../src/utils/dates';
import { formatYen } from '../../src/utils/yen';
import { pageLanguage } from '../browser/language';
import type { Counter } from '../state/Counter';
import { texts } from '../texts';
import { CouponSplit } from './PaymentFacts';
import { PaymentRow } from './PaymentRow';
import { RefundSheet } from './RefundSheet';

interface Props {
  counter: Counter;
  isOffline: boolean;
  onDisconnect: () => void;
}

export const DayView = observer(function DayView({ counter, isOffline, onDisconnect }: Props) {
  const { loading, day: words } = texts();
  const { shownDay, attempts, arrivals } = counter;
  const { summary, payments } = shownDay;
  const [toRefund, setToRefund] = useState<StoreTransaction>();
  const canRefund = !isOffline && !attempts.current;

  return (
    <Screen>
      <DayPicker counter={counter} />
      {!summary && !shownDay.failure && <Status icon="spinner" title={loading} />}
      {!summary && shownDay.failure && (
        <Status icon="wifi-off" tone="danger" title={words.failed} />
      )}
      {summary && <Totals totals={summary.totals} />}
      {summary && payments.length === 0 && (
        <Status icon="receipt-text-outline" title={words.empty} body={words.emptyHelp} />
      )}
      {payments.length > 0 && (
        <View role="list">
          <RowCard>
            {payments.map((payment) => (
              <PaymentRow
                key={payment.id}
                payment={payment}
                isNew={arrivals.includes(payment)}
                canRefund={canRefund}
                onRefund={setToRefund}
              />
            ))}
          </RowCard>
        </View>
      )}
      {summary?.nextCursor && (
        <Button variant="secondary" label={words.showMore} onPress={() => shownDay.showMore()} />
      )}
      <Spacer />
      <Disconnect onConfirm={onDisconnect} />
      {toRefund && (
        <RefundSheet
          payment={toRefund}
          onClose={() => setToRefund(undefined)}
          onConfirm={() => void attempts.refund(toRefund)}
        />
      )}
    </Screen>
  );
});

const DayPicker = observer(function DayPicker({ counter }: { counter: Counter }) {
  const words = texts().day;
  const date = counter.shownDay.date ?? counter.today.summary?.date;
  if (date === undefined) return null;
  const isToday = counter.shownDay === counter.today;
  const move = (days: number): void =>
    counter.showDay(moment.utc(date).add(days, 'days').format('YYYY-MM-DD'));
  return (
    <View style={styles.picker}>
      <Touchable label={words.previous} onPress={() => move(-1)} style={styles.arrow}>
        <Icon name="chevron-left" size={32} />
      </Touchable>
      <Text role="heading" aria-level={2} variant="heading">
        {formatDay(date, pageLanguage())}
      </Text>
      <Touchable label={words.next} disabled={isToday} onPress={() => move(1)} style={styles.arrow}>
        <Icon name="chevron-right" size={32} color={isToday ? 'line' : 'brand'} />
      </Touchable>
    </View>
  );
});

const Totals = observer(function Totals({ totals }: { totals: DayTotals }) {
  const words = texts().day;
  return (
    <Card>
      <View testID="day-total">
        <Text color="quiet" bold>
          {words.total(totals.count)}
        </Text>
        <Amount yen={totals.amount} size={44} align="left" />
      </View>
      {totals.couponAmount > 0 && <CouponSplit {...totals} />}
      {totals.refundedCount > 0 && (
        <Fact label={words.refunds(totals.refundedCount)}>{formatYen(totals.refundedAmount)}</Fact>
      )}
    </Card>
  );
});

const Disconnect = observer(function Disconnect({ onConfirm }: { onConfirm: () => void }) {
  const { cancel, key: words } = texts();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant="plain" label={words.disconnect} onPress={() => setIsAsking(true)} />
      <Sheet
        visible={isAsking}
        title={words.disconnect}
        closeLabel={cancel}
        onClose={() => setIsAsking(false)}
        footer={<Button variant="danger" label={words.disconnect} onPress={onConfirm} />}
      >
        <Text>{words.disconnectHelp}</Text>
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  arrow: { alignItems: 'center', justifyContent: 'center' },
});
