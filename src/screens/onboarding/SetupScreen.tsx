import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Status } from '../../components/Status';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { Page } from '../parts/Page';
import { useStack } from '../routes';
import { LinkAccount } from './LinkAccount';
import { OnboardingStep } from './OnboardingStep';
import { ProfileForm } from './ProfileForm';

/** Whichever step the server says is next. It moves on by itself as the answers come. */
export const SetupScreen = observer(function SetupScreen() {
  const { profile, review } = useTexts().onboarding;
  const { identity } = useMemberModules().member.me;
  const stack = useStack();
  const [isResubmitting, setIsResubmitting] = useState(false);
  if (isResubmitting && identity.kycStatus !== 'rejected') setIsResubmitting(false);

  if (identity.kycStatus === 'approved') return <LinkAccount />;
  if (identity.kycStatus === 'none' || isResubmitting) return <ProfileForm />;
  if (identity.kycStatus === 'pending') {
    return (
      <Page
        title={profile.title}
        footer={
          <Button variant="secondary" label={review.goHome} onPress={() => stack.popToTop()} />
        }
      >
        <OnboardingStep step="review" />
        <Status announced icon="account-clock-outline" title={review.title} body={review.body} />
      </Page>
    );
  }
  return (
    <Page
      title={profile.title}
      footer={<Button label={review.resubmit} onPress={() => setIsResubmitting(true)} />}
    >
      <OnboardingStep step="review" />
      <Status
        announced
        icon="account-alert-outline"
        tone="danger"
        title={review.rejected}
        body={review.advice}
      />
      {identity.rejectReason !== null && (
        <Notice tone="danger" title={review.reason} body={identity.rejectReason} />
      )}
    </Page>
  );
});
