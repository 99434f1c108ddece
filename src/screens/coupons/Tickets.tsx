import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CouponOffer, HeldCoupon } from '#contract/entities';
import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Notice';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Ticket } from '../../components/Ticket';
import { endsSoon } from '../../modules/coupons';
import { useTexts } from '../../modules/texts';
import { formatDate, formatShortDateTime } from '../../utils/dates';
import { groupThousands } from '../../utils/yen';

const badges = {
  upcoming: { tone: 'quiet', icon: 'clock-outline' },
  on_sale: { tone: 'brand', icon: 'check-circle' },
  sold_out: { tone: 'danger', icon: 'close-circle' },
  ended: { tone: 'quiet', icon: 'calendar-remove' },
} as const;

export function OfferTicket({ offer }: { offer: CouponOffer }): ReactElement {
  const { coupons, language } = useTexts();
  const { status, faceValue, price, saleStart, saleEnd } = offer;
  const isOver = status === 'sold_out' || status === 'ended';
  const period = coupons.period(
    formatShortDateTime(saleStart, language),
    formatShortDateTime(saleEnd, language),
  );
  return (
    <Ticket
      isSpent={isOver}
      face={
        <Face {...offer} yen={faceValue} isSpent={isOver}>
          <Text bold>{coupons.deal(price, faceValue)}</Text>
          {faceValue > price && (
            <Text bold color={isOver ? 'quiet' : 'coupon'}>
              {coupons.bonus(faceValue - price)}
            </Text>
          )}
        </Face>
      }
      stub={
        <>
          <View style={styles.line}>
            <Badge label={coupons.statuses[status]} {...badges[status]} />
            {status !== 'ended' && (
              <Text bold>{coupons.stock(groupThousands(offer.stockRemaining))}</Text>
            )}
          </View>
          <Text variant="caption" color="quiet">
            {period}
          </Text>
        </>
      }
    />
  );
}

export function HeldTicket({ coupon }: { coupon: HeldCoupon }): ReactElement {
  const { coupons, language } = useTexts();
  const isUsedUp = coupon.remainingValue === 0;
  return (
    <Ticket
      isSpent={isUsedUp}
      face={
        <Face {...coupon} yen={coupon.remainingValue} isSpent={isUsedUp}>
          <Text>{coupons.remaining(coupon.faceValue)}</Text>
        </Face>
      }
      stub={
        isUsedUp ? (
          <Badge tone="quiet" icon="check" label={coupons.usedUp} />
        ) : (
          <>
            {endsSoon(coupon) && (
              <Badge
                tone="danger"
                icon="clock-alert-outline"
                label={coupons.endsIn(coupon.daysLeft)}
              />
            )}
            <Text>{coupons.usableThrough(formatDate(coupon.useEnd, language))}</Text>
            <Text color="brand" bold>
              {coupons.detail.stores} ›
            </Text>
          </>
        )
      }
    />
  );
}

interface FaceProps {
  issuer: string;
  title: string;
  yen: number;
  isSpent: boolean;
  children: ReactNode;
}

function Face({ issuer, title, yen, isSpent, children }: FaceProps): ReactElement {
  return (
    <>
      <Text variant="caption" color="quiet">
        {issuer}
      </Text>
      <Text variant="heading">{title}</Text>
      <Amount yen={yen} size={44} align="left" color={isSpent ? 'quiet' : 'coupon'} />
      <View style={styles.line}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
});
