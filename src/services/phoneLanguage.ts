import { findBestLanguageTag } from 'react-native-localize';
import type { Language } from '#contract/fields';

export function phoneLanguage(): Language {
  return findBestLanguageTag<Language>(['ja', 'en'])?.languageTag ?? 'en';
}
