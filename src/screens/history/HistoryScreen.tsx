import { observer } from 'mobx-react';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '#contract/entities';
import { ChipRow } from '../../components/Choices';
import { Status } from '../../components/Status';
import { Text } from '../../components/Text';
import { radius, space, useTheme } from '../../components/theme';
import { historyFilters } from '../../modules/history';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { formatDay, isSameDay } from '../../utils/dates';
import { ListView } from '../parts/ListView';
import { Page } from '../parts/Page';
import { useFresh } from '../parts/useFresh';
import { TransactionRow } from './TransactionRow';

export const HistoryScreen = observer(function HistoryScreen() {
  const texts = useTexts().history;
  const { history } = useMemberModules();
  const { items } = history.list;
  useFresh(history.list);
  // A filter left on would hide the next payment from someone who has forgotten about it.
  useEffect(() => () => history.setFilter('all'), [history]);
  const sharesDay = (item: Transaction, other?: Transaction): boolean =>
    other !== undefined && isSameDay(item.createdAt, other.createdAt);
  return (
    <Page title={texts.title} scrolls={false}>
      <ListView
        list={history.list}
        header={
          <ChipRow
            label={texts.filter}
            options={historyFilters.map((value) => ({ value, label: texts.filters[value] }))}
            value={history.filter}
            onChange={(filter) => history.setFilter(filter)}
          />
        }
        empty={<Status icon="receipt-text-outline" tone="quiet" {...texts.empty} />}
        renderItem={({ item, index }) => (
          <DayRow
            transaction={item}
            opensDay={!sharesDay(item, items[index - 1])}
            closesDay={!sharesDay(item, items[index + 1])}
          />
        )}
      />
    </Page>
  );
});

interface DayRowProps {
  transaction: Transaction;
  opensDay: boolean;
  closesDay: boolean;
}

/** One slice of a day's card. */
function DayRow({ transaction, opensDay, closesDay }: DayRowProps): ReactElement {
  const { language } = useTexts();
  const { colors } = useTheme();
  const look = { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <View>
      {opensDay && (
        <Text role="heading" color="quiet" bold style={styles.day}>
          {formatDay(transaction.createdAt, language)}
        </Text>
      )}
      <View style={[styles.slice, look, opensDay && styles.first, closesDay && styles.last]}>
        <TransactionRow transaction={transaction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.s },
  slice: { borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: space.s,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
