import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import * as field from '#contract/fields';
import { readYen } from '#contract/typing';
import { AmountInput } from '../../components/AmountInput';
import { hideFlash } from '../../components/Flash';
import { Keypad } from '../../components/Keypad';
import { Presets, type Preset } from '../../components/Presets';
import { Spacer } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme';
import { useTexts } from '../../modules/texts';
import { applyKey } from '../../utils/yen';

interface TypedAmount {
  typed: string;
  /** Null unless what is typed is an amount that can be sent. */
  yen: number | null;
  error: string | undefined;
  type: (typed: string) => void;
}

export function useAmount(ceiling?: { yen: number; error: string }): TypedAmount {
  const { money } = useTexts();
  const [typed, setTyped] = useState('');
  const type = (text: string): void => {
    hideFlash();
    setTyped(text);
  };
  const none = (error?: string): TypedAmount => ({ typed, type, yen: null, error });

  const read = readYen(typed);
  if (read.kind !== 'amount') return none(read.kind === 'empty' ? undefined : money.invalidAmount);
  if (ceiling && read.yen > ceiling.yen) return none(ceiling.error);
  if (!field.amount.safeParse(read.yen).success) return none(money.tooLarge);
  return { typed, type, yen: read.yen, error: undefined };
}

interface Props {
  amount: TypedAmount;
  hint: string;
  /** They stay next to the amount, so that it is seen to change. */
  presets?: Preset[];
  /** Other things to read or type. */
  children?: ReactNode;
}

/** The one amount input. Its keypad is at the bottom, or right under it where both would not fit. */
export function AmountEntry({ amount, hint, presets = [], children }: Props): ReactElement {
  const { money } = useTexts();
  const { isShort } = useTheme();
  const shortcuts = presets.length > 0 && (
    <Presets
      presets={presets}
      chosenYen={amount.yen}
      onChoose={(yen) => amount.type(String(yen))}
    />
  );
  const keypad = (
    <Keypad
      deleteLabel={money.deleteDigit}
      onKey={(key) => {
        Keyboard.dismiss();
        amount.type(applyKey(amount.typed, key));
      }}
    />
  );
  return (
    <>
      <AmountInput
        label={money.amount}
        value={amount.typed}
        onChange={amount.type}
        onBlur={() => amount.yen !== null && amount.type(String(amount.yen))}
        error={amount.error}
      />
      {shortcuts}
      {isShort && keypad}
      <Text color="quiet">{hint}</Text>
      {children}
      <Spacer />
      {!isShort && keypad}
    </>
  );
}
