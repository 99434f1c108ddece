import type { ReactElement } from 'react';
import * as field from '#contract/fields';
import { DigitsField } from '../../components/TextField';
import { useTexts } from '../../modules/texts';
import { useField, type Field } from './useField';

export function usePin(): Field {
  return useField(field.pin, useTexts().general.pin.invalid);
}

interface Props {
  pin: Field;
  label?: string;
  hint?: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function PinField({ pin, ...rest }: Props): ReactElement {
  const texts = useTexts().general.pin;
  return (
    <DigitsField secureTextEntry label={texts.label} hint={texts.hint} {...pin.props} {...rest} />
  );
}

interface NewPin {
  first: Field;
  again: Field;
  read: () => string | null;
}

/** A PIN that is being chosen, and so is typed twice. */
export function useNewPin(): NewPin {
  const first = usePin();
  const isSame = (pin: string): boolean => pin === field.pin.safeParse(first.props.value).data;
  const again = useField(field.pin.refine(isSame), useTexts().general.pin.mismatch);
  return { first, again, read: () => first.read() && again.read() };
}

export function NewPinFields({ pin, label }: { pin: NewPin; label: string }): ReactElement {
  const texts = useTexts().general.pin;
  return (
    <>
      <PinField pin={pin.first} label={label} hint={texts.advice} />
      <PinField pin={pin.again} label={texts.again} hint={undefined} />
    </>
  );
}
