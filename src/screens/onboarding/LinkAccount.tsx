import { observer } from 'mobx-react';
import { useEffect, useState, type ReactElement } from 'react';
import { accountType, type AccountType, type BankAccount } from '#contract/entities';
import * as field from '#contract/fields';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RadioList } from '../../components/Choices';
import { showFlash } from '../../components/Flash';
import { Notice } from '../../components/Notice';
import { Status } from '../../components/Status';
import { Text } from '../../components/Text';
import { DigitsField, FieldError } from '../../components/TextField';
import { useTexts } from '../../modules/texts';
import { useAppModules, useMemberModules } from '../../modules/wiring';
import { Page } from '../parts/Page';
import { PinField, usePin } from '../parts/PinFields';
import { SubmitButton } from '../parts/SubmitButton';
import { useField } from '../parts/useField';
import { useOpenLink } from '../parts/useOpenLink';
import { useSubmit } from '../parts/useReport';
import { Waiting } from '../parts/Waiting';
import { useStack } from '../routes';
import { OnboardingStep } from './OnboardingStep';
import { useIncompleteFlash } from './useIncompleteFlash';

/** Links a first account, or another in place of the verified one. It closes once that is done. */
export const LinkAccount = observer(function LinkAccount() {
  const { bank, general, language } = useTexts();
  const { region } = useAppModules();
  const { account, member } = useMemberModules();
  const { bankAccount, pendingBankAccount: link, identity } = member.me;
  const stack = useStack();
  const { isBusy, submit } = useSubmit();
  const flashIncomplete = useIncompleteFlash();

  const [oldId] = useState(bankAccount?.id);
  const isChange = oldId !== undefined;
  const isLinked = bankAccount !== null && bankAccount.id !== oldId;
  useEffect(() => {
    if (!isLinked) return;
    showFlash({ tone: 'brand', title: bank.linked });
    stack.goBack();
  }, [isLinked, stack, bank]);

  const [institutionCode, setInstitutionCode] = useState<string>();
  const [type, setType] = useState<AccountType>('ordinary');
  const branch = useField(field.branchCode, bank.branchCode.invalid);
  const number = useField(field.accountNumber, bank.accountNumber.invalid);
  const pinField = usePin();
  const [hasTried, setHasTried] = useState(false);
  const [givenUpId, setGivenUpId] = useState<string>();

  const send = (): void => {
    const [branchCode, accountNumber] = [branch.read(), number.read()];
    const pin = isChange ? pinField.read() : undefined;
    setHasTried(true);
    if (!institutionCode || !branchCode || !accountNumber || pin === null) {
      return flashIncomplete({
        [bank.institution]: institutionCode ?? null,
        [bank.branchCode.label]: branchCode,
        [bank.accountNumber.label]: accountNumber,
        [general.pin.label]: pin,
      });
    }
    submit(() =>
      account.linkBank({ institutionCode, branchCode, accountType: type, accountNumber, pin }),
    );
  };

  const title = isChange ? bank.changeTitle : bank.title;
  const step = !isChange && <OnboardingStep step="bank" />;
  if (link?.status === 'pending' && link.id !== givenUpId) {
    return (
      <Page
        key="pending"
        title={title}
        footer={<PendingActions link={link} onGiveUp={() => setGivenUpId(link.id)} />}
      >
        {step}
        <Status
          announced
          icon="spinner"
          title={bank.pending.title}
          body={link.authUrl === null ? bank.pending.body : bank.pending.atBank}
        />
      </Page>
    );
  }

  const institutions = region.institutions(language);
  return (
    <Page
      // A new answer from the bank starts the page again at the top, where the answer is.
      key={link?.id}
      title={title}
      footer={<SubmitButton label={bank.submit} busy={isBusy} onPress={send} />}
    >
      {step}
      {link?.status === 'failed' ? (
        <Notice
          announced
          tone="danger"
          title={bank.failed}
          body={bank.failures[link.failureReason ?? 'refused']}
        />
      ) : (
        <Text>{isChange ? bank.oldStays : bank.intro}</Text>
      )}
      <Text bold>{bank.institution}</Text>
      {institutions.length === 0 ? (
        <Waiting hasFailed={region.config.hasFailed} onRetry={() => region.config.refresh()} />
      ) : (
        <RadioList
          label={bank.institution}
          options={institutions.map(({ code, name }) => ({ value: code, label: name }))}
          value={institutionCode}
          onChange={setInstitutionCode}
        />
      )}
      {hasTried && !institutionCode && <FieldError>{bank.chooseInstitution}</FieldError>}
      <DigitsField label={bank.branchCode.label} hint={bank.branchCode.hint} {...branch.props} />
      <Text bold>{bank.accountType}</Text>
      <RadioList
        label={bank.accountType}
        options={accountType.options.map((value) => ({ value, label: bank.types[value] }))}
        value={type}
        onChange={setType}
      />
      <DigitsField
        label={bank.accountNumber.label}
        hint={bank.accountNumber.hint}
        {...number.props}
      />
      <Card>
        <Text bold>{bank.holder}</Text>
        <Text variant="heading">{identity.kanaName}</Text>
        <Text variant="caption" color="quiet">
          {bank.holderHint}
        </Text>
      </Card>
      {isChange && <PinField pin={pinField} />}
    </Page>
  );
});

function PendingActions({
  link,
  onGiveUp,
}: {
  link: BankAccount;
  onGiveUp: () => void;
}): ReactElement {
  const { bank } = useTexts();
  const openLink = useOpenLink();
  const { authUrl } = link;
  return (
    <>
      {authUrl !== null && (
        <Button icon="open-in-new" label={bank.openBank} onPress={() => openLink(authUrl)} />
      )}
      <Button variant="plain" label={bank.useAnother} onPress={onGiveUp} />
    </>
  );
}
