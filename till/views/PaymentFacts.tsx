import { observer } from 'mobx-react';
import type { StoreTransaction } from '#contract/entities';
import { Card } from '../../src/components/Card';
import { Fact } from '../../src/components/Row';
import { formatShortDateTime } from '../../src/utils/dates';
import { formatYen } from '../../src/utils/yen';
import { pageLanguage } from '../browser/language';
import { texts } from '../texts';

export const PaymentFacts = observer(function PaymentFacts(props: { payment: StoreTransaction }) {
  const { receiptNo, createdAt, amount, couponAmount } = props.payment;
  const words = texts();
  return (
    <Card>
      <Fact label={words.receiptNo} bold>
        {receiptNo}
      </Fact>
      <Fact label={words.time}>{formatShortDateTime(createdAt, pageLanguage())}</Fact>
      {couponAmount > 0 && <CouponSplit amount={amount} couponAmount={couponAmount} />}
    </Card>
  );
});

export const CouponSplit = observer(function CouponSplit({
  amount,
  couponAmount,
}: Pick<StoreTransaction, 'amount' | 'couponAmount'>) {
  const words = texts();
  return (
    <>
      <Fact label={words.fromBalance}>{formatYen(amount - couponAmount)}</Fact>
      <Fact label={words.fromCoupons}>{formatYen(couponAmount)}</Fact>
    </>
  );
});
