import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect, useRef, type RefObject } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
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
  const ref = useScrollToNewBalance(member.me.wallet.balanceTotal);
  useFresh(coupons.held);
  return (
    <Screen
      title={useAppName()}
      accessory={<SettingsButton />}
      scrollProps={{ ref, testID: 'home', refreshControl: <RefreshControl {...pull} /> }}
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

/** After money has moved, Home is found at its top, where the balance is. */
function useScrollToNewBalance(balance: number): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  const seen = useRef(balance);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || seen.current === balance) return;
    seen.current = balance;
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [balance, isFocused]);
  return scroller;
}

const Notices = observer(function Notices() {
  const { home, settings } = useTexts();
  const { attempt, member } = useMemberModules();
  const { nextStep } = useNextStep();
  const stack = useStack();
  return (
    <>
      {attempt.current.state === 'checking' && (
        <Notice
          icon="timer-sand"
          {...home.unresolved}
          action={{ label: home.seeProgress, onPress: () => stack.navigate('Result') }}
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

const Recent = observer(function Recent() {
  const { general, home, history: texts } = useTexts();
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
      {recent.items.length > 0 && recent.failures > 0 && (
        <View style={styles.outdated}>
          <Notice
            tone="quiet"
            icon="cloud-off-outline"
            body={home.recentOutdated}
            action={{ label: general.tryAgain, onPress: () => void recent.refresh() }}
          />
        </View>
      )}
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
  outdated: { marginBottom: space.s },
  shrinks: { flexShrink: 1 },
});
