import { observer } from 'mobx-react';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { LinkRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { TransactionRow } from '../history/TransactionRow';
import { useAppName } from '../parts/useAppName';
import { useFresh, usePull } from '../parts/useFresh';
import { Waiting } from '../parts/Waiting';
import { useStack } from '../routes';
import { BalancePanel } from './BalancePanel';
import { useNextStep } from './useNextStep';
import { SettingsButton, Tiles } from './Tiles';

export const HomeScreen = observer(function HomeScreen() {
  const { home, pay } = useTexts();
  const { coupons, history, member } = useMemberModules();
  const stack = useStack();
  const { open } = useNextStep();
  const pull = usePull(member, history.recent, coupons.held);
  useFresh(history.recent);
  useFresh(coupons.held);
  return (
    <Screen
      title={useAppName()}
      accessory={<SettingsButton />}
      scrollProps={{ testID: 'home', refreshControl: <RefreshControl {...pull} /> }}
      footer={<Button large icon="qrcode-scan" label={home.pay} onPress={() => open('Pay')} />}
    >
      <BalancePanel />
      <Notices />
      <Tiles />
      <Recent />
      <RowCard>
        <LinkRow
          icon="help-circle-outline"
          title={pay.how}
          onPress={() => stack.navigate('HowToPay')}
        />
      </RowCard>
    </Screen>
  );
});

const Notices = observer(function Notices() {
  const { home, settings } = useTexts();
  const { attempt, member } = useMemberModules();
  const { nextStep } = useNextStep();
  const stack = useStack();
  const { title, body, action } = home.unresolved;
  return (
    <>
      {attempt.current.state === 'checking' && (
        <Notice
          icon="timer-sand"
          title={title}
          body={body}
          action={{ label: action, onPress: () => stack.navigate('Result') }}
        />
      )}
      {nextStep && <Notice {...nextStep} />}
      {member.me.user.mustChangePin && (
        <Notice
          icon="lock-outline"
          title={home.temporaryPin}
          action={{ label: settings.pin.title, onPress: () => stack.navigate('ChangePin') }}
        />
      )}
    </>
  );
});

const Recent = observer(function Recent(): ReactElement {
  const { home, history: texts } = useTexts();
  const { recent } = useMemberModules().history;
  const stack = useStack();
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.shrinks}>
          {home.recent}
        </Text>
        <Button variant="plain" label={home.seeAll} onPress={() => stack.navigate('History')} />
      </View>
      {recent.items.length > 0 ? (
        <RowCard>
          {recent.items.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} showsDate />
          ))}
        </RowCard>
      ) : (
        <Card>
          {recent.state === 'ready' ? (
            <Text color="quiet">{texts.empty.body}</Text>
          ) : (
            <Waiting hasFailed={recent.state === 'failed'} onRetry={() => recent.refresh()} />
          )}
        </Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.m,
  },
  shrinks: { flexShrink: 1 },
});
