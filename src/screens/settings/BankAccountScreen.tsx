import { observer } from 'mobx-react';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Fact, LinkRow } from '../../components/Row';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { Page } from '../parts/Page';
import { Party, useAccountNames } from '../parts/Party';
import { useStack } from '../routes';

export const BankAccountScreen = observer(function BankAccountScreen() {
  const { bank, settings } = useTexts();
  const { bankAccount } = useMemberModules().member.me;
  const stack = useStack();
  const names = useAccountNames(bankAccount);
  if (!bankAccount || !names) {
    return (
      <Page
        title={settings.bank.title}
        footer={<Button label={bank.title} onPress={() => stack.replace('Setup')} />}
      >
        <Party icon="bank-outline" name={settings.bank.none} />
      </Page>
    );
  }
  return (
    <Page
      title={settings.bank.title}
      footer={<Button label={bank.changeTitle} onPress={() => stack.navigate('ChangeBank')} />}
    >
      <Party icon="bank-outline" name={names.bank} />
      <Card>
        <Fact label={bank.branchCode.label}>{bankAccount.branchCode}</Fact>
        <Fact label={bank.accountType}>{bank.types[bankAccount.accountType]}</Fact>
        <Fact label={bank.accountNumber.label}>{`•••${bankAccount.accountNumberLast4}`}</Fact>
        <Fact label={bank.holder}>{bankAccount.holderName}</Fact>
      </Card>
      <RowCard>
        <LinkRow
          icon="link-off"
          isDanger
          title={settings.bank.remove}
          onPress={() => stack.navigate('RemoveBank')}
        />
      </RowCard>
    </Page>
  );
});
