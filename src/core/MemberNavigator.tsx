import { useNavigationContainerRef } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useState } from 'react';
import { useMemberModules } from '../modules/wiring';
import { ChargeScreen } from '../screens/bank/ChargeScreen';
import { ReturnScreen } from '../screens/bank/ReturnScreen';
import { CouponsScreen } from '../screens/coupons/CouponsScreen';
import { OfferScreen } from '../screens/coupons/OfferScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { TransactionScreen } from '../screens/history/TransactionScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HowToPayScreen } from '../screens/home/HowToPayScreen';
import { LoadingScreen } from '../screens/home/LoadingScreen';
import { LinkAccount } from '../screens/onboarding/LinkAccount';
import { NewTermsScreen } from '../screens/onboarding/NewTermsScreen';
import { SetupScreen } from '../screens/onboarding/SetupScreen';
import { PayAmountScreen } from '../screens/pay/PayAmountScreen';
import { PayScreen } from '../screens/pay/PayScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { useNewsFlash } from '../screens/result/useNewsFlash';
import { useResultScreen } from '../screens/result/useResultScreen';
import type { Routes } from '../screens/routes';
import { ReceiveScreen } from '../screens/send/ReceiveScreen';
import { SendAmountScreen } from '../screens/send/SendAmountScreen';
import { SendScreen } from '../screens/send/SendScreen';
import { BankAccountScreen } from '../screens/settings/BankAccountScreen';
import { ChangePinScreen } from '../screens/settings/ChangePinScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LanguageScreen, TextSizeScreen } from '../screens/settings/DisplayScreens';
import { TermsScreen } from '../screens/settings/HelpScreens';
import { RemoveBankScreen } from '../screens/settings/RemoveBankScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StoresScreen } from '../screens/stores/StoresScreen';
import { Navigator, Stack } from './Navigator';

export const MemberNavigator = observer(function MemberNavigator() {
  const { attempt, member } = useMemberModules();
  if (!member.known) return <LoadingScreen />;
  // New terms wait for a money action in progress, whose outcome must be seen.
  if (member.mustAcceptTerms && (attempt.isIdle || attempt.current.state === 'restoring')) {
    return (
      <Navigator initial={['NewTerms']}>
        <Stack.Screen name="NewTerms" component={NewTermsScreen} />
      </Navigator>
    );
  }
  return <WalletNavigator />;
});

/** With a queue waiting, paying and its result appear at once. */
const atOnce = { animation: 'none' } as const;

const WalletNavigator = observer(function WalletNavigator() {
  const { user } = useMemberModules().member.me;
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  useResultScreen(isReady ? navigation : null);
  useNewsFlash();

  const initial: (keyof Routes)[] = ['Home'];
  if (user.onboardingState !== 'active') initial.push('Setup');
  if (user.mustChangePin) initial.push('ChangePin');
  return (
    <Navigator ref={navigation} onReady={() => setIsReady(true)} initial={initial}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Setup" component={SetupScreen} />
      <Stack.Screen name="HowToPay" component={HowToPayScreen} />
      <Stack.Screen name="Pay" component={PayScreen} options={atOnce} />
      <Stack.Screen name="PayAmount" component={PayAmountScreen} />
      <Stack.Screen name="Result" component={ResultScreen} options={atOnce} />
      <Stack.Screen name="Charge" component={ChargeScreen} />
      <Stack.Screen name="Return" component={ReturnScreen} />
      <Stack.Screen name="Send" component={SendScreen} />
      <Stack.Screen name="SendAmount" component={SendAmountScreen} />
      <Stack.Screen name="Receive" component={ReceiveScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Transaction" component={TransactionScreen} />
      <Stack.Screen name="Coupons" component={CouponsScreen} />
      <Stack.Screen name="Offer" component={OfferScreen} />
      <Stack.Screen name="Stores" component={StoresScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BankAccount" component={BankAccountScreen} />
      <Stack.Screen name="ChangeBank" component={LinkAccount} />
      <Stack.Screen name="RemoveBank" component={RemoveBankScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="TextSize" component={TextSizeScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Navigator>
  );
});
