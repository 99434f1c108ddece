import { observer } from 'mobx-react';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { AmountEntry, useAmount } from '../parts/AmountEntry';
import { MoneyButton } from '../parts/MoneyButton';
import { Page } from '../parts/Page';
import { WithBankAccount } from './WithBankAccount';

export const ReturnScreen = observer(function ReturnScreen() {
  const texts = useTexts().money.return;
  const { wallet } = useMemberModules().member.me;
  const { returnable } = wallet;
  // The server's refusal would say "charge first", which is no advice for a return.
  const amount = useAmount({ yen: returnable, error: texts.tooMuch(returnable) });
  const order = amount.yen === null ? null : { amount: amount.yen };
  const presets = returnable > 0 ? [{ yen: returnable, label: texts.all(returnable) }] : [];
  return (
    <Page
      title={texts.title}
      footer={<MoneyButton label={texts.confirm} action="returnMoney" order={order} />}
    >
      <WithBankAccount label={texts.to}>
        <AmountEntry amount={amount} hint={texts.returnable(returnable)} presets={presets} />
      </WithBankAccount>
    </Page>
  );
});
