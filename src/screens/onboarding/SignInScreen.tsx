import { observer } from 'mobx-react';
import { useState } from 'react';
import * as field from '#contract/fields';
import { Segmented } from '../../components/Choices';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useTexts } from '../../modules/texts';
import { useAppModules } from '../../modules/wiring';
import { formatMobileNumber } from '../../utils/digits';
import { Page } from '../parts/Page';
import { SubmitButton } from '../parts/SubmitButton';
import { useField } from '../parts/useField';
import { useSubmit } from '../parts/useReport';
import { useStack } from '../routes';
import { OnboardingStep } from './OnboardingStep';

const keyboards = {
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' },
} as const;

export const SignInScreen = observer(function SignInScreen() {
  const { language, onboarding, problems } = useTexts();
  const { signIn } = onboarding;
  const { session } = useAppModules();
  const stack = useStack();
  const { isBusy, submit } = useSubmit();
  const [method, setMethod] = useState<'phone' | 'email'>('phone');
  const fields = {
    phone: useField(field.phone, signIn.phone.invalid, { show: formatMobileNumber }),
    email: useField(field.email, signIn.email.invalid),
  };

  const sendCode = (): void => {
    const value = fields[method].read();
    if (value === null) return;
    const address = method === 'phone' ? { phone: value } : { email: value };
    submit(async () => {
      const reply = await session.requestCode(address, language);
      if (reply.kind !== 'ok') return reply;
      stack.navigate('Verify', { address, challengeId: reply.answer.challengeId });
      return null;
    });
  };

  return (
    <Page
      title={signIn.title}
      footer={<SubmitButton label={signIn.send} busy={isBusy} onPress={sendCode} />}
    >
      {session.signOutReason === 'ended' ? (
        <Notice
          announced
          {...signIn.ended}
          action={{ label: problems.remedies.support, onPress: () => stack.navigate('Support') }}
        />
      ) : (
        <>
          <OnboardingStep step="signIn" />
          <Text>{signIn.intro}</Text>
        </>
      )}
      <Segmented
        label={signIn.method}
        options={[
          { value: 'phone', label: signIn.phone.tab, icon: 'cellphone' },
          { value: 'email', label: signIn.email.tab, icon: 'email-outline' },
        ]}
        value={method}
        onChange={setMethod}
      />
      <TextField
        key={method}
        label={signIn[method].label}
        hint={signIn[method].example}
        onSubmit={sendCode}
        {...keyboards[method]}
        {...fields[method].props}
      />
    </Page>
  );
});
