/** Spaces a long number in fours, so that it can be read aloud. */
export function inFours(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** +819012345678 as people in Japan write it: 090-1234-5678. */
export function formatMobileNumber(e164: string): string {
  return e164.replace(/^\+81(\d\d)(\d{4})(\d{4})$/, '0$1-$2-$3');
}
