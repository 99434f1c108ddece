export function groupThousands(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(yen: number): string {
  return `¥${groupThousands(yen)}`;
}

export type Key = '0' | '00' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | 'delete';

const maxKeyedDigits = 8;

/** The amount after a keypad press. It never starts with a zero. */
export function applyKey(typed: string, key: Key): string {
  const digits = typed.normalize('NFKC').replace(/\D/g, '');
  if (key === 'delete') return digits.slice(0, -1);
  const longer = `${digits}${key}`.replace(/^0+/, '');
  return longer.length > maxKeyedDigits ? digits : longer;
}
