import { observer } from 'mobx-react';
import { useState } from 'react';
import { Amount } from '../../components/Amount';
import { Notice } from '../../components/Notice';
import { Fact } from '../../components/Row';
import { describeTransaction } from '../../modules/history';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { Page } from '../parts/Page';
import { Party } from '../parts/Party';
import { useFresh } from '../parts/useFresh';
import type { RouteProps } from '../routes';
import { TransactionFacts } from './TransactionFacts';
import { transactionIcons } from './TransactionRow';

/** Plain and still, so that an old receipt cannot be shown at a till as a new payment. */
export const TransactionScreen = observer(function TransactionScreen({
  route,
}: RouteProps<'Transaction'>) {
  const texts = useTexts();
  const { detail } = texts.history;
  const { history } = useMemberModules();
  const [entry] = useState(() => history.entry(route.params));
  useFresh(entry);
  const transaction = entry.value?.transaction ?? route.params;
  const { type, title, typeName, sign, statusName, isUndone } = describeTransaction(
    transaction,
    texts,
  );
  return (
    <Page title={detail.title}>
      {transaction.storeId !== null && <Notice tone="quiet" icon="history" title={detail.past} />}
      <Party
        icon={transactionIcons[type]}
        label={title === typeName ? undefined : typeName}
        name={title}
      />
      <Amount
        yen={transaction.amount}
        sign={sign}
        size={44}
        align="left"
        color={isUndone ? 'quiet' : 'text'}
      />
      <TransactionFacts transaction={transaction}>
        <Fact label={detail.status} bold>
          {statusName}
        </Fact>
        {transaction.receiptNo !== null && (
          <Fact label={detail.receiptNo}>{transaction.receiptNo}</Fact>
        )}
      </TransactionFacts>
    </Page>
  );
});
