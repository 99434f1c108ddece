import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '../../components/Choices';
import { Status } from '../../components/Status';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { describeHeld, describeOffer } from '../../modules/coupons';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { ListView } from '../parts/ListView';
import { Page } from '../parts/Page';
import { useFresh } from '../parts/useFresh';
import type { RouteProps } from '../routes';
import { HeldTicket, OfferTicket } from './Tickets';
import { useLiveOffers } from './useLiveOffers';

export function CouponsScreen({ route, navigation }: RouteProps<'Coupons'>): ReactElement {
  const allTexts = useTexts();
  const texts = allTexts.coupons;
  const { coupons } = useMemberModules();
  const tab = route.params?.tab ?? 'offers';
  useLiveOffers();
  useFresh(coupons.held);

  const tabs = (
    <Segmented
      label={texts.title}
      options={[
        { value: 'offers', label: texts.tabs.offers },
        { value: 'held', label: texts.tabs.held },
      ]}
      value={tab}
      onChange={(chosen) => navigation.setParams({ tab: chosen })}
    />
  );
  return (
    <Page title={texts.title} scrolls={false}>
      {tab === 'offers' ? (
        <ListView
          key={tab}
          list={coupons.offers}
          header={tabs}
          empty={<Status icon="ticket-outline" tone="coupon" {...texts.noOffers} />}
          renderItem={({ item }) => (
            <Touchable
              label={describeOffer(item, allTexts).spoken}
              onPress={() => navigation.navigate('Offer', { offerId: item.id })}
              style={styles.item}
            >
              <OfferTicket offer={item} />
            </Touchable>
          )}
        />
      ) : (
        <ListView
          key={tab}
          list={coupons.held}
          header={tabs}
          empty={<Status icon="ticket-outline" tone="coupon" {...texts.noneHeld} />}
          renderItem={({ item }) =>
            item.remainingValue === 0 ? (
              <View accessible style={styles.item}>
                <HeldTicket coupon={item} />
              </View>
            ) : (
              <Touchable
                label={describeHeld(item, allTexts).spoken}
                onPress={() =>
                  navigation.navigate('Stores', { offerId: item.offerId, offerTitle: item.title })
                }
                style={styles.item}
              >
                <HeldTicket coupon={item} />
              </Touchable>
            )
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ item: { marginBottom: space.m } });
