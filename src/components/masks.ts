import { createNumberMask, type MaskArray } from 'react-native-mask-input';

// A mask drops whatever it does not expect. So only plain digits are masked: full-width digits,
// a composition in progress or a pasted "1.5" stay as typed, for the field's own rule to judge.

const asTyped = (text: string): MaskArray => text.split('').map(() => /[^]/);
const thousands = createNumberMask({ delimiter: ',', precision: 0 }) as (text: string) => MaskArray;

export function amountMask(text = ''): MaskArray {
  return /^[\d,]*$/.test(text) ? thousands(text) : asTyped(text);
}

/** Never cuts: a number with a digit too many must be refused, not shortened into another one. */
export function digitsMask(text = ''): MaskArray {
  return /^[\d -]*$/.test(text) ? text.split('').map(() => /\d/) : asTyped(text);
}
