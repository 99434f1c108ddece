import { showFlash } from '../../components/Flash';
import { useTexts } from '../../modules/texts';

/** Names the fields of a long form that came out null, since they may be out of view. */
export function useIncompleteFlash(): (valuesByLabel: Record<string, unknown>) => void {
  const { incomplete } = useTexts().onboarding;
  return (valuesByLabel) => {
    const labels = Object.keys(valuesByLabel).filter((label) => valuesByLabel[label] === null);
    showFlash({ tone: 'danger', title: incomplete, body: labels.join('\n') });
  };
}
