import { reaction } from 'mobx';
import { useEffect } from 'react';
import { showFlash } from '../../components/Flash';
import { describeOutcome, describeTransaction } from '../../modules/history';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { formatYen } from '../../utils/yen';

/** Tells of money that moved by itself: a transfer in, a refund, or the bank's late answer. */
export function useNewsFlash(): void {
  const texts = useTexts();
  const { live } = useMemberModules();
  useEffect(
    () =>
      reaction(
        () => live.news,
        (transaction) => {
          if (!transaction) return;
          const { state, title, body } = describeOutcome(transaction, texts);
          const { title: party, typeName } = describeTransaction(transaction, texts);
          const what = [formatYen(transaction.amount), party !== typeName && party];
          const isBadNews = state === 'undone' && transaction.type !== 'payment';
          showFlash({
            tone: isBadNews ? 'danger' : 'brand',
            title,
            body: [what.filter(Boolean).join(' · '), body].filter(Boolean).join('\n'),
            closeLabel: state === 'undone' ? texts.general.close : undefined,
          });
        },
      ),
    [live, texts],
  );
}
