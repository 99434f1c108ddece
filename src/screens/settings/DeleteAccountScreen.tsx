import { observer } from 'mobx-react';
import { useState } from 'react';
import { Checkbox } from '../../components/Choices';
import { Notice } from '../../components/Notice';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { Page } from '../parts/Page';
import { PinField, usePin } from '../parts/PinFields';
import { SubmitButton } from '../parts/SubmitButton';
import { useFresh } from '../parts/useFresh';
import { useSubmit } from '../parts/useReport';
import { useStack } from '../routes';

export const DeleteAccountScreen = observer(function DeleteAccountScreen() {
  const { problems, refusals, settings } = useTexts();
  const texts = settings.delete;
  const { account, coupons, member } = useMemberModules();
  const { user, wallet } = member.me;
  const stack = useStack();
  const { isBusy, submit } = useSubmit();
  const pin = usePin();
  const [forfeits, setForfeits] = useState(false);
  useFresh(coupons.held);

  const remove = (): void => {
    const typed = user.hasPin ? pin.read() : undefined;
    if (typed !== null) submit(() => account.delete(typed, forfeits));
  };
  const isSettled = wallet.balanceTotal === 0 && wallet.pendingAmount === 0;
  const unsettled = refusals.ACCOUNT_NOT_SETTLED;
  return (
    <Page
      title={texts.title}
      footer={
        <SubmitButton
          variant="danger"
          label={texts.confirm}
          busy={isBusy}
          disabled={!isSettled}
          onPress={remove}
        />
      }
    >
      {wallet.balanceTotal > 0 && (
        <Notice
          {...unsettled.balance({})}
          action={{ label: problems.remedies.return, onPress: () => stack.navigate('Return') }}
        />
      )}
      {wallet.pendingAmount > 0 && <Notice icon="timer-sand" {...unsettled.pending({})} />}
      <Notice tone="danger" body={texts.body} />
      {isSettled && coupons.heldValue > 0 && (
        <Checkbox
          label={texts.forfeit(coupons.heldValue)}
          checked={forfeits}
          onChange={setForfeits}
        />
      )}
      {isSettled && user.hasPin && <PinField pin={pin} />}
    </Page>
  );
});
