import { observer } from 'mobx-react';
import type { StoreTransaction } from '#contract/entities';
import { Amount } from '../../src/components/Amount';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { formatYen } from '../../src/utils/yen';
import { texts } from '../texts';
import { PaymentFacts } from './PaymentFacts';

interface Props {
  payment: StoreTransaction;
  onConfirm: () => void;
  onClose: () => void;
}

export const RefundSheet = observer(function RefundSheet({ payment, onConfirm, onClose }: Props) {
  const { cancel, refund: words } = texts();
  return (
    <Sheet
      visible
      title={words.title}
      closeLabel={cancel}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={words.confirm(formatYen(payment.amount))}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      }
    >
      <Amount yen={payment.amount} />
      <PaymentFacts payment={payment} />
      <Text>{words.help}</Text>
    </Sheet>
  );
});
