import { observer } from 'mobx-react';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { hideFlash } from '../../components/Flash';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { MoneyAction, Order } from '../../modules/attempt';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { SubmitButton } from './SubmitButton';
import { useReport } from './useReport';

interface GateProps {
  label: string;
  isReady: boolean;
  onPress: () => void;
}

/** Offline, or while another attempt is unknown, no money action can start. */
const GatedButton = observer(function GatedButton({ label, isReady, onPress }: GateProps) {
  const { general, home } = useTexts();
  const { attempt } = useMemberModules();
  const isSending = attempt.current.state === 'sending';
  return (
    <>
      {attempt.current.state === 'checking' && (
        <Text variant="caption" color="quiet" centered maxScale={1.3}>
          {home.unresolved.body}
        </Text>
      )}
      <SubmitButton
        label={isSending ? general.processing : label}
        busy={isSending}
        disabled={!isReady || !attempt.isIdle}
        onPress={() => {
          hideFlash();
          Keyboard.dismiss();
          onPress();
        }}
      />
    </>
  );
});

interface Props<Action extends MoneyAction> {
  label: string;
  action: Action;
  /** Null until the form is complete. */
  order: Order<Action> | null;
  onRefused?: () => void;
}

/** Sends the order. A refusal is shown over the form; any other outcome opens the Result screen. */
export function MoneyButton<Action extends MoneyAction>({
  label,
  action,
  order,
  onRefused,
}: Props<Action>): ReactNode {
  const { problems } = useTexts();
  const { attempt } = useMemberModules();
  const report = useReport();
  const send = async (): Promise<void> => {
    const problem = order && (await attempt.run(action, order));
    if (!problem) return;
    onRefused?.();
    report(problem, problems.noMoneyMoved);
  };
  return <GatedButton label={label} isReady={order !== null} onPress={() => void send()} />;
}

interface ReviewProps<Action extends MoneyAction> extends Props<Action> {
  /** Whether the form is complete enough to be reviewed. */
  isReady: boolean;
  title: string;
  confirmLabel: string;
  children: ReactNode;
}

/** The same behind a review sheet, which cannot be dismissed while the order is on its way. */
export const ReviewButton = observer(function ReviewButton<Action extends MoneyAction>({
  label,
  isReady,
  title,
  confirmLabel,
  children,
  onRefused,
  ...money
}: ReviewProps<Action>) {
  const { general } = useTexts();
  const { attempt } = useMemberModules();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && (attempt.hasNews || !isReady)) setIsOpen(false);
  const closeAfterRefusal = (): void => {
    setIsOpen(false);
    onRefused?.();
  };
  return (
    <>
      <GatedButton label={label} isReady={isReady} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={title}
        closeLabel={general.close}
        onClose={() => setIsOpen(attempt.current.state === 'sending')}
        footer={<MoneyButton label={confirmLabel} onRefused={closeAfterRefusal} {...money} />}
      >
        {children}
      </Sheet>
    </>
  );
});
