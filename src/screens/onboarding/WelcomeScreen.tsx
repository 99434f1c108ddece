import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { WavePanel } from '../../components/WavePanel';
import { useTexts } from '../../modules/texts';
import { useAppModules } from '../../modules/wiring';
import { useAppName } from '../parts/useAppName';
import { useStack } from '../routes';
import { OnboardingStep } from './OnboardingStep';
import { TermsConsent } from './TermsConsent';

export const WelcomeScreen = observer(function WelcomeScreen() {
  const { general, language, onboarding } = useTexts();
  const { preferences, session } = useAppModules();
  const stack = useStack();
  const appName = useAppName();
  const toSignIn = (): Promise<null> => {
    stack.navigate('SignIn');
    return Promise.resolve(null);
  };
  return (
    <TermsConsent onAccepted={toSignIn}>
      <View style={styles.language}>
        <Button
          variant="plain"
          icon="translate"
          label={general.otherLanguage}
          onPress={() => void preferences.choose({ language: language === 'ja' ? 'en' : 'ja' })}
        />
      </View>
      {session.signOutReason === 'deleted' && (
        <Notice announced title={onboarding.signIn.deleted} />
      )}
      <WavePanel style={styles.hero}>
        <Icon name="qrcode-scan" size={44} color="onPanel" />
        <Text role="heading" variant="display" maxScale={1.1} color="onPanel">
          {appName}
        </Text>
        <Text color="onPanel">{onboarding.welcome.tagline}</Text>
      </WavePanel>
      <OnboardingStep step="terms" />
    </TermsConsent>
  );
});

const styles = StyleSheet.create({
  language: { alignItems: 'flex-end', marginVertical: -space.m },
  hero: { gap: space.s, paddingVertical: space.xxl },
});
