import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Transaction } from '#contract/entities';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTexts } from '../../modules/texts';
import { formatDateTime } from '../../utils/dates';
import { formatYen } from '../../utils/yen';

interface Props {
  transaction: Transaction;
  /** Facts that go first. */
  children?: ReactNode;
}

export function TransactionFacts({ transaction, children }: Props): ReactElement {
  const { history, language, money } = useTexts();
  const { detail } = history;
  const { type, amount, couponAmount, counterpartyName, reversedAt } = transaction;
  const isSplit = type === 'payment' && couponAmount > 0;
  const facts: [label: string, value: string | null | false][] = [
    [money.fromCoupons, isSplit && formatYen(couponAmount)],
    [money.fromBalance, isSplit && formatYen(amount - couponAmount)],
    [type === 'transfer_in' ? detail.from : money.send.to, counterpartyName],
    [counterpartyName === null ? detail.reason : money.send.message, transaction.message],
    [detail.coupon, transaction.couponTitle],
    [detail.time, formatDateTime(transaction.createdAt, language)],
    [detail.undoneAt, reversedAt && formatDateTime(reversedAt, language)],
  ];
  return (
    <Card>
      {children}
      {facts.map(([label, value]) =>
        value ? (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ) : null,
      )}
      <View accessible>
        <Text color="quiet">{detail.id}</Text>
        <Text variant="caption" selectable>
          {transaction.id}
        </Text>
      </View>
    </Card>
  );
}
