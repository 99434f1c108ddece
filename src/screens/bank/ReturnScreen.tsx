import { observer } from 'mobx-react';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { AmountEntry, useAmount } from '../parts/AmountEntry';
import { MoneyButton } from '../parts/MoneyButton';
import { Page } from '../parts/Page';
import { Party, useAccountNames } from '../parts/Party';
import { Presets } from './Presets';

export const ReturnScreen = observer(function ReturnScreen() {
  const texts = useTexts().money.return;
  const { wallet, bankAccount } = useMemberModules().member.me;
  const { returnable } = wallet;
  const account = useAccountNames(bankAccount);
  // The server's refusal would say "charge first", which is no advice for a return.
  const amount = useAmount({ yen: returnable, error: texts.tooMuch(returnable) });
  const order = amount.yen === null ? null : { amount: amount.yen };
  return (
    <Page
      title={texts.title}
      footer={<MoneyButton label={texts.confirm} action="returnMoney" order={order} />}
    >
      {account && <Party icon="bank-outline" label={texts.to} name={account.brief} />}
      <AmountEntry amount={amount} hint={texts.returnable(returnable)}>
        {returnable > 0 && (
          <Presets presets={[{ yen: returnable, label: texts.all }]} amount={amount} />
        )}
      </AmountEntry>
    </Page>
  );
});
