import { observer } from 'mobx-react';
import { limits } from '#contract/limits';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { formatYen } from '../../utils/yen';
import { AmountEntry, useAmount } from '../parts/AmountEntry';
import { MoneyButton } from '../parts/MoneyButton';
import { Page } from '../parts/Page';
import { WithBankAccount } from './WithBankAccount';

const presets = [1_000, 3_000, 5_000, 10_000].map((yen) => ({ yen, label: formatYen(yen) }));

export const ChargeScreen = observer(function ChargeScreen() {
  const { charge } = useTexts().money;
  const { wallet } = useMemberModules().member.me;
  const amount = useAmount();
  const order = amount.yen === null ? null : { amount: amount.yen };
  const most = Math.min(limits.maxChargeYen, wallet.headroom);
  return (
    <Page
      title={charge.title}
      footer={<MoneyButton label={charge.confirm} action="charge" order={order} />}
    >
      <WithBankAccount label={charge.from}>
        <AmountEntry
          amount={amount}
          hint={charge.hint(wallet.balanceTotal, most)}
          presets={presets}
        />
      </WithBankAccount>
    </Page>
  );
});
