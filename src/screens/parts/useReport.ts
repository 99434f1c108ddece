import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { hideFlash, showFlash } from '../../components/Flash';
import { explain, useTexts, type Explanation, type Problem } from '../../modules/texts';
import { useStack } from '../routes';

export const remedyScreens = {
  charge: 'Charge',
  return: 'Return',
  send: 'Send',
  pay: 'Pay',
  support: 'Support',
} as const satisfies Record<NonNullable<Explanation['remedy']>, string>;

/** Shows a problem, with the way to the screen that solves it. */
export function useReport(): (problem: Problem, reassurance?: string) => void {
  const texts = useTexts();
  const stack = useStack();
  return (problem, reassurance) => {
    const { title, body, remedy } = explain(problem, texts);
    showFlash({
      tone: 'danger',
      title,
      body: reassurance === undefined ? body : `${reassurance}\n${body}`,
      closeLabel: texts.general.close,
      action: remedy && {
        label: texts.problems.remedies[remedy],
        onPress: () => stack.navigate(remedyScreens[remedy]),
      },
    });
  };
}

type Work = () => Promise<Problem | null>;

/** Runs a form's work once at a time, and reports its problem or calls `onDone`. */
export function useSubmit(): {
  isBusy: boolean;
  submit: (work: Work, onDone?: () => void) => void;
} {
  const report = useReport();
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can land before the first has redrawn the button.
  const isRunning = useRef(false);

  const submit = (work: Work, onDone?: () => void): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    hideFlash();
    Keyboard.dismiss();
    void work().then((problem) => {
      isRunning.current = false;
      setIsBusy(false);
      if (problem) report(problem);
      else onDone?.();
    });
  };
  return { isBusy, submit };
}
