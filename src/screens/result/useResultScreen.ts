import type { NavigationContainerRef } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useMemberModules } from '../../modules/wiring';
import type { Routes } from '../routes';

/**
 * Opens the Result screen wherever the member is, so that leaving a form never hides what became
 * of it. Use it in an observer.
 */
export function useResultScreen(navigation: NavigationContainerRef<Routes> | null): void {
  const { attempt } = useMemberModules();
  const { state } = attempt.current;
  useLayoutEffect(() => {
    const routes = navigation?.getRootState()?.routes;
    if (!navigation || !routes) return;
    const result = routes.find(({ name }) => name === 'Result');
    if (state === 'answered') {
      // The form goes too: going back must not offer to send the same money again.
      const kept = [routes[0], result].map((route, index) => ({
        key: route?.key,
        name: index === 0 ? 'Home' : 'Result',
      }));
      navigation.resetRoot({ routes: kept });
    } else if (attempt.hasNews) navigation.navigate('Result');
    else if (result) navigation.goBack();
  }, [attempt, navigation, state]);
}
