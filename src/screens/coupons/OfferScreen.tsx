import { observer } from 'mobx-react';
import { useState } from 'react';
import type { CouponOffer } from '#contract/entities';
import { Amount } from '../../components/Amount';
import { Card, RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Fact, LinkRow } from '../../components/Row';
import { Status } from '../../components/Status';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { maxQuantity } from '../../modules/coupons';
import { useTexts } from '../../modules/texts';
import { useMemberModules } from '../../modules/wiring';
import { formatDate } from '../../utils/dates';
import { formatYen } from '../../utils/yen';
import { ReviewButton } from '../parts/MoneyButton';
import { Page } from '../parts/Page';
import { Party } from '../parts/Party';
import type { RouteProps } from '../routes';
import { OfferTicket } from './Tickets';
import { useLiveOffers } from './useLiveOffers';

export const OfferScreen = observer(function OfferScreen({
  route,
  navigation,
}: RouteProps<'Offer'>) {
  const { coupons: texts, language, refusals } = useTexts();
  const { detail } = texts;
  const { offerId } = route.params;
  const offer = useMemberModules().coupons.offers.items.find(({ id }) => id === offerId);
  useLiveOffers();
  if (!offer) {
    return (
      <Page title={detail.title}>
        <Status icon="ticket-outline" tone="quiet" {...refusals.NOT_ON_SALE.otherwise({})} />
      </Page>
    );
  }
  return (
    <Page title={detail.title} footer={<Purchase offer={offer} />}>
      {offer.status !== 'on_sale' && (
        <Notice tone="quiet" {...refusals.NOT_ON_SALE[offer.status]({})} />
      )}
      {offer.status === 'on_sale' && offer.limitRemaining === 0 && (
        <Notice tone="quiet" title={detail.limitReached} />
      )}
      <OfferTicket offer={offer} />
      <Card>
        <Fact label={detail.lastDay}>{formatDate(offer.useEnd, language)}</Fact>
        <Fact label={detail.limit}>
          {detail.limitValue(offer.perUserLimit, offer.limitRemaining)}
        </Fact>
      </Card>
      <RowCard>
        <LinkRow
          icon="storefront-outline"
          title={detail.stores}
          detail={detail.storeCount(offer.storeCount)}
          onPress={() => navigation.navigate('Stores', { offerId, offerTitle: offer.title })}
        />
      </RowCard>
    </Page>
  );
});

const Purchase = observer(function Purchase({ offer }: { offer: CouponOffer }) {
  const { coupons, language, money } = useTexts();
  const { detail, review } = coupons;
  const { wallet } = useMemberModules().member.me;
  // Never lowered behind the buyer's back: if stock has run short, the server says so.
  const [quantity, setQuantity] = useState(1);
  const max = offer.status === 'on_sale' ? maxQuantity(offer) : 0;
  const price = offer.price * quantity;
  return (
    <>
      {max > 0 && (
        <Stepper
          label={detail.quantity}
          fewerLabel={detail.fewer}
          moreLabel={detail.more}
          value={quantity}
          max={max}
          onChange={setQuantity}
        />
      )}
      <ReviewButton
        label={detail.buy}
        isReady={max > 0}
        title={review.title}
        confirmLabel={review.confirm(price)}
        action="buyCoupons"
        order={{ offerId: offer.id, quantity }}
      >
        <Party icon="ticket-confirmation-outline" label={offer.issuer} name={offer.title} />
        <Amount yen={price} size={56} />
        <Card>
          <Fact label={detail.quantity}>{quantity}</Fact>
          <Fact label={review.youGet} bold>
            {formatYen(offer.faceValue * quantity)}
          </Fact>
          <Fact label={money.yourBalance}>{formatYen(wallet.balanceTotal)}</Fact>
        </Card>
        <Text variant="caption" color="quiet">
          {review.final(formatDate(offer.useEnd, language))}
        </Text>
      </ReviewButton>
    </>
  );
});
