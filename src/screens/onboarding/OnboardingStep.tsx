import type { ReactElement } from 'react';
import { Steps } from '../../components/Progress';
import { useTexts } from '../../modules/texts';

const steps = ['terms', 'signIn', 'profile', 'review', 'bank'] as const;

export function OnboardingStep({ step }: { step: (typeof steps)[number] }): ReactElement {
  const number = steps.indexOf(step) + 1;
  const label = useTexts().onboarding.step(number, steps.length);
  return <Steps label={label} filled={number} count={steps.length} />;
}
