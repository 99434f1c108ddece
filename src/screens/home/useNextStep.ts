import { showFlash } from '../../components/Flash';
import type { Action } from '../../components/Notice';
import { useTexts, type Message } from '../../modules/texts';
import { useAppModules, useMemberModules } from '../../modules/wiring';
import { useStack } from '../routes';

export type MoneyScreen = 'Pay' | 'Charge' | 'Send' | 'Receive' | 'Return';

interface NextStep extends Message {
  tone: 'brand' | 'danger';
  action: Action;
}

/** What stands between the member and their money, if anything. Use it in an observer. */
export function useNextStep(): { nextStep: NextStep | null; open: (screen: MoneyScreen) => void } {
  const { general, home, problems, refusals } = useTexts();
  const { member } = useMemberModules();
  const { obstacle } = member;
  const support = useAppModules().region.config.value?.support;
  const stack = useStack();

  let nextStep: NextStep | null = null;
  if (obstacle === 'frozen') {
    const { title, body } = refusals.NOT_ACTIVE.frozen({});
    const action = { label: problems.remedies.support, onPress: () => stack.navigate('Support') };
    nextStep = {
      tone: 'danger',
      title,
      body: support ? `${body}\n${support.phone}` : body,
      action,
    };
  } else if (obstacle !== null) {
    const isReviewing = member.me.identity.kycStatus === 'pending';
    const action = {
      label: isReviewing ? home.seeProgress : home.continueSetup,
      onPress: () => stack.navigate('Setup'),
    };
    nextStep = { tone: 'brand', ...refusals.NOT_ACTIVE[obstacle]({}), action };
  }

  const open = (screen: MoneyScreen): void => {
    if (nextStep) showFlash({ ...nextStep, tone: 'danger', closeLabel: general.close });
    else stack.navigate(screen);
  };
  return { nextStep, open };
}
