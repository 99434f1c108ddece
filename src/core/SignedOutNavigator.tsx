import { observer } from 'mobx-react';
import { useAppModules } from '../modules/wiring';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { VerifyScreen } from '../screens/onboarding/VerifyScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { Navigator, Stack } from './Navigator';

export const SignedOutNavigator = observer(function SignedOutNavigator() {
  const { preferences, session } = useAppModules();
  const reason = session.signOutReason;
  const hasAccepted = reason ? reason === 'ended' : preferences.choices.termsVersion !== null;
  return (
    <Navigator key={reason} initial={[hasAccepted ? 'SignIn' : 'Welcome']}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Verify" component={VerifyScreen} />
    </Navigator>
  );
});
