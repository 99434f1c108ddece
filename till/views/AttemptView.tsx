import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import type { StoreTransaction } from '#contract/entities';
import { Amount } from '../../src/components/Amount';
import { Button } from '../../src/components/Button';
import { Icon } from '../../src/components/Icon';
import { Screen } from '../../src/components/Screen';
import { Status } from '../../src/components/Status';
import { TapGuard } from '../../src/components/TapGuard';
import { Text } from '../../src/components/Text';
import { radius, space, useTheme } from '../../src/components/theme';
import { Tick } from '../../src/components/Tick';
import { WavePanel } from '../../src/components/WavePanel';
import { useEnterKey } from '../browser/keyboard';
import type { Counter } from '../state/Counter';
import type { Attempt } from '../state/StoreAttempts';
import { texts } from '../texts';
import { PaymentFacts } from './PaymentFacts';

interface Props {
  attempt: Attempt;
  counter: Counter;
}

export const AttemptView = observer(function AttemptView({ attempt, counter }: Props) {
  const words = texts().result;
  switch (attempt.state) {
    case 'sending':
    case 'checking':
      return (
        <Screen>
          <Status
            announced
            icon="spinner"
            title={words[attempt.state]}
            body={attempt.state === 'checking' ? words.checkingHelp : undefined}
          >
            <Amount yen={attempt.amount} color="quiet" />
          </Status>
        </Screen>
      );
    case 'answered':
      return <Completed payment={attempt.transaction} onDone={() => counter.attempts.dismiss()} />;
    case 'refused': {
      const { code } = attempt.refusal;
      if (code === 'ALREADY_REFUNDED')
        return <AlreadyRefunded attempt={attempt} counter={counter} />;
      const reason = words.refusals[attempt.kind][code] ?? words.otherRefusal(code);
      return <Failed attempt={attempt} counter={counter} reason={reason} />;
    }
    case 'unsaved':
      return <Failed attempt={attempt} counter={counter} reason={words.unsaved} />;
  }
});

const Completed = observer(function Completed(props: {
  payment: StoreTransaction;
  onDone: () => void;
}) {
  const { payment, onDone } = props;
  const words = texts().result;
  const isRefund = payment.status === 'reversed';
  useEnterKey(onDone);
  return (
    <Screen
      footer={
        <TapGuard>
          <Button label={isRefund ? words.done : words.nextCustomer} onPress={onDone} />
        </TapGuard>
      }
    >
      {isRefund ? (
        // Not green, so that nobody mistakes it for money coming in.
        <Status announced icon="cash-refund" tone="quiet" title={words.refunded}>
          <Amount yen={payment.amount} sign="−" size={64} />
        </Status>
      ) : (
        <WavePanel style={styles.panel}>
          <Tick />
          <View role="alert" style={styles.words}>
            <Text role="heading" aria-level={2} variant="display" color="onPanel" centered>
              {words.paid}
            </Text>
            <Amount yen={payment.amount} size={64} color="onPanel" />
          </View>
        </WavePanel>
      )}
      <PaymentFacts payment={payment} />
    </Screen>
  );
});

/** Not shown as a failure, or the attendant might hand over cash as well. */
const AlreadyRefunded = observer(function AlreadyRefunded({ attempt, counter }: Props) {
  const words = texts().result;
  const dismiss = (): void => counter.attempts.dismiss();
  useEnterKey(dismiss);
  return (
    <Screen
      footer={
        <TapGuard>
          <Button label={words.done} onPress={dismiss} />
        </TapGuard>
      }
    >
      <Status announced icon="cash-refund" tone="quiet" {...words.alreadyRefunded}>
        <Amount yen={attempt.amount} size={44} color="quiet" />
      </Status>
    </Screen>
  );
});

const Failed = observer(function Failed({ attempt, counter, reason }: Props & { reason: string }) {
  const { cancel, result: words } = texts();
  const { colors } = useTheme();
  const dismiss = (): void => counter.attempts.dismiss();
  const isPayment = attempt.kind === 'payment';
  const goOn = isPayment ? () => counter.sale.retry(attempt.amount) : dismiss;
  useEnterKey(goOn);
  return (
    <Screen
      footer={
        <TapGuard>
          <Button label={isPayment ? words.scanAgain : words.done} onPress={goOn} />
          {isPayment && <Button label={cancel} variant="plain" onPress={dismiss} />}
        </TapGuard>
      }
    >
      <View role="alert" style={[styles.panel, styles.failed, { backgroundColor: colors.danger }]}>
        <Icon name="close-circle" size={88} color="card" />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="display" color="card" centered>
            {words.failed[attempt.kind]}
          </Text>
          <Amount yen={attempt.amount} size={44} color="card" />
        </View>
        <Text variant="heading" color="card" centered>
          {reason}
        </Text>
      </View>
      <Text centered>{words.nothingMoved}</Text>
    </Screen>
  );
});

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  failed: { borderRadius: radius.panel, padding: space.xl },
  words: { alignSelf: 'stretch' },
});
