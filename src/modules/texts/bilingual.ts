import type { Language } from '#contract/fields';

/** The compiler holds the Japanese to the shape of the English: nothing missing, nothing extra. */
export function bilingual<Shape>(pair: { en: Shape; ja: NoInfer<Shape> }): Record<Language, Shape> {
  return pair;
}

export interface Message {
  title: string;
  body: string;
}
