import { observer } from 'mobx-react';
import { useState } from 'react';
import * as field from '#contract/fields';
import type { Photo } from '../../components/camera';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { Page } from '../parts/Page';
import { NewPinFields, useNewPin } from '../parts/PinFields';
import { SubmitButton } from '../parts/SubmitButton';
import { useField, type Field } from '../parts/useField';
import { useSubmit } from '../parts/useReport';
import { IdPhoto } from './IdPhoto';
import { OnboardingStep } from './OnboardingStep';
import { useIncompleteFlash } from './useIncompleteFlash';

function useProfileField(name: 'fullName' | 'kanaName' | 'birthDate'): Field {
  const { invalid } = useTexts().onboarding.profile[name];
  const { account, member } = useMemberModules();
  const entries = account.draft;
  return useField(field[name], invalid, {
    initial: entries.get(name) ?? member.me.identity[name] ?? '',
    onType: (typed) => entries.set(name, typed),
  });
}

export const ProfileForm = observer(function ProfileForm() {
  const { general, onboarding } = useTexts();
  const { profile } = onboarding;
  const { account, member } = useMemberModules();
  const { isBusy, submit } = useSubmit();
  const flashIncomplete = useIncompleteFlash();
  const fields = {
    fullName: useProfileField('fullName'),
    kanaName: useProfileField('kanaName'),
    birthDate: useProfileField('birthDate'),
  };
  const newPin = useNewPin();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [hasTried, setHasTried] = useState(false);
  const { hasPin } = member.me.user;

  const send = (): void => {
    const fullName = fields.fullName.read();
    const kanaName = fields.kanaName.read();
    const birthDate = fields.birthDate.read();
    const pin = hasPin ? undefined : newPin.read();
    setHasTried(true);
    if (!fullName || !kanaName || !birthDate || !photo || pin === null) {
      return flashIncomplete({
        [profile.fullName.label]: fullName,
        [profile.kanaName.label]: kanaName,
        [profile.birthDate.label]: birthDate,
        [onboarding.photo.title]: photo,
        [general.pin.label]: pin,
      });
    }
    submit(() => account.submitProfile({ fullName, kanaName, birthDate }, photo.file, pin));
  };
  const inputOf = (
    name: keyof typeof fields,
  ): Field['props'] & { label: string; hint: string } => ({
    label: profile[name].label,
    hint: profile[name].hint,
    ...fields[name].props,
  });

  return (
    <Page
      title={profile.title}
      footer={<SubmitButton label={profile.submit} busy={isBusy} onPress={send} />}
    >
      <OnboardingStep step="profile" />
      <Text>{profile.intro}</Text>
      <Card>
        <TextField autoComplete="name" {...inputOf('fullName')} />
        <TextField autoComplete="off" {...inputOf('kanaName')} />
        <TextField autoComplete="off" inputMode="numeric" {...inputOf('birthDate')} />
      </Card>
      <IdPhoto photo={photo} onTaken={setPhoto} isMissing={hasTried && photo === null} />
      {!hasPin && (
        <Card>
          <Text role="heading" variant="heading">
            {profile.pinTitle}
          </Text>
          <Text color="quiet">{profile.pinPurpose}</Text>
          <NewPinFields pin={newPin} label={general.pin.label} />
        </Card>
      )}
    </Page>
  );
});
