import { countGraphemes } from 'unicode-segmenter/grapheme';

// Includes the long-vowel mark, which a Japanese keyboard gives for the hyphen key.
const numberDecoration = /[\s,、\-‐-―−ー¥\\円]/g;
const hiraganaToKatakanaOffset = 0x60;

/** Narrows full-width digits and drops the spaces, hyphens, commas and yen signs around them. */
export function bareNumber(typed: string): string {
  return typed.normalize('NFKC').replace(numberDecoration, '');
}

export type TypedYen = { kind: 'empty' } | { kind: 'invalid' } | { kind: 'amount'; yen: number };

/** Reads an amount as people type or paste it. Zero and negative amounts are invalid. */
export function readYen(typed: string): TypedYen {
  const digits = bareNumber(typed);
  if (digits === '') return { kind: 'empty' };
  const isNegative = /^[\s¥\\]*[-‐-―−ー]/.test(typed.normalize('NFKC'));
  const yen = Number(digits);
  const isAmount = /^\d+$/.test(digits) && !isNegative && yen > 0 && Number.isSafeInteger(yen);
  return isAmount ? { kind: 'amount', yen } : { kind: 'invalid' };
}

export function singleSpaced(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Turns hiragana and half-width kana into full-width katakana. */
export function fullWidthKatakana(text: string): string {
  return text
    .replace(/゛/g, '\u3099')
    .replace(/゜/g, '\u309a')
    .normalize('NFKC')
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + hiraganaToKatakanaOffset),
    );
}

/** Counts characters as people see them: a family emoji is one. */
export const countCharacters = countGraphemes;
