import { observer } from 'mobx-react';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Segmented } from '../../src/components/Choices';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { maxContentWidth, space } from '../../src/components/theme';
import { isAudible } from '../browser/sound';
import type { Counter } from '../state/Counter';
import { texts } from '../texts';
import { Arrival } from './Arrival';
import { AttemptView } from './AttemptView';
import { DayView } from './DayView';
import { PageHeader } from './PageHeader';
import { SaleView } from './SaleView';

const twoColumnWidth = 820;

interface Props {
  counter: Counter;
  onDisconnect: () => void;
}

/** The sale beside the day's payments, or on a phone one at a time. */
export const CounterView = observer(function CounterView({ counter, onDisconnect }: Props) {
  const { status, tabs } = texts();
  const isWide = useWindowDimensions().width >= twoColumnWidth;
  const [tab, setTab] = useState<'sale' | 'day'>('sale');
  const attempt = counter.attempts.current;
  const isOffline = counter.today.failure !== undefined;
  const connection = counter.isLive ? status.live : status.polling;
  const subtitle = isAudible() ? connection : status.silent;

  const sale = attempt ? (
    <AttemptView attempt={attempt} counter={counter} />
  ) : (
    <SaleView sale={counter.sale} isOffline={isOffline} />
  );
  const day = <DayView counter={counter} isOffline={isOffline} onDisconnect={onDisconnect} />;

  return (
    <>
      <PageHeader title={counter.store.name} subtitle={subtitle} />
      {isOffline && <OfflineBanner text={status.offline} />}
      <View role="main" style={styles.columns}>
        {isWide && <View style={styles.column}>{sale}</View>}
        <View style={styles.column}>
          <Arrival counter={counter} />
          {!isWide && !attempt && (
            <View style={styles.tabs}>
              <Segmented
                label={tabs.label}
                value={tab}
                onChange={setTab}
                options={[
                  { value: 'sale', label: tabs.sale, icon: 'cash-register' },
                  { value: 'day', label: tabs.day, icon: 'format-list-bulleted' },
                ]}
              />
            </View>
          )}
          {isWide || (tab === 'day' && !attempt) ? day : sale}
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: space.l },
  column: { flex: 1, maxWidth: maxContentWidth },
  tabs: { paddingHorizontal: space.l, paddingTop: space.m },
});
