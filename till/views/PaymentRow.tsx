import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import type { StoreTransaction } from '#contract/entities';
import { Button } from '../../src/components/Button';
import { Badge } from '../../src/components/Notice';
import { Text } from '../../src/components/Text';
import { space } from '../../src/components/theme';
import { formatTime } from '../../src/utils/dates';
import { formatYen } from '../../src/utils/yen';
import { texts } from '../texts';

interface Props {
  payment: StoreTransaction;
  isNew: boolean;
  canRefund: boolean;
  onRefund: (payment: StoreTransaction) => void;
}

export const PaymentRow = observer(function PaymentRow(props: Props) {
  const { payment, isNew, canRefund, onRefund } = props;
  const { refund, day: words } = texts();
  const isRefunded = payment.status === 'reversed';
  const details = [
    formatTime(payment.createdAt),
    payment.receiptNo && words.receipt(payment.receiptNo),
    payment.method && words.methods[payment.method],
  ];
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text
            variant="heading"
            color={isRefunded ? 'quiet' : 'text'}
            style={isRefunded && styles.struck}
          >
            {formatYen(payment.amount)}
          </Text>
          {payment.couponAmount > 0 && (
            <Badge tone="coupon" label={words.coupons(formatYen(payment.couponAmount))} />
          )}
          {isNew && <Badge tone="brand" label={words.isNew} />}
          {isRefunded && <Badge tone="danger" label={words.isRefunded} />}
        </View>
        <Text variant="caption" color="quiet">
          {details.join(' · ')}
        </Text>
      </View>
      {!isRefunded && (
        <Button
          variant="plain"
          label={refund.action}
          disabled={!canRefund}
          onPress={() => onRefund(payment)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.m, paddingLeft: space.l },
  words: { flex: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  struck: { textDecorationLine: 'line-through' },
});
