import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { useTheme } from '../../components/theme';
import { useMemberModules } from '../../modules/wiring';
import { Party, useAccountNames } from '../parts/Party';

interface Props {
  label: string;
  children: ReactNode;
}

/** Names the linked account above a form, or below it where large text leaves no room. */
export const WithBankAccount = observer(function WithBankAccount({ label, children }: Props) {
  const { isCramped } = useTheme();
  const account = useAccountNames(useMemberModules().member.me.bankAccount);
  const party = account && <Party icon="bank-outline" label={label} name={account.brief} />;
  return (
    <>
      {!isCramped && party}
      {children}
      {isCramped && party}
    </>
  );
});
