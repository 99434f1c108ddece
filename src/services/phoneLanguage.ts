import { findBestLanguageTag } from 'react-native-localize';
import type { Language } from '#contract/fields';

export function phoneLanguage(): Language {
  return findBestLanguageTag(['ja', 'en'])?.languageTag === 'ja' ? 'ja' : 'en';
}
