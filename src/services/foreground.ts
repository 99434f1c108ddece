import { AppState } from 'react-native';

export function watchForeground(onChange: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
