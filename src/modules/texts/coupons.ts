import { formatYen as yen } from '../../utils/yen';
import { bilingual } from './bilingual';

export const coupons = bilingual({
  en: {
    title: 'Coupons',
    tabs: { offers: 'Offers', held: 'My coupons' },
    statuses: {
      upcoming: 'Upcoming',
      on_sale: 'On sale',
      sold_out: 'Sold out',
      ended: 'Ended',
    },
    deal: (price: number, faceValue: number) => `Pay ${yen(price)}, spend ${yen(faceValue)}`,
    bonus: (amount: number) => `${yen(amount)} extra`,
    period: (start: string, end: string) => `${start} – ${end}`,
    stock: (count: string) => `${count} left`,
    usableThrough: (date: string) => `Usable through ${date}`,
    endsIn: (daysLeft: number) =>
      daysLeft === 0 ? 'Last day today' : `Ends soon: ${daysLeft + 1} days left`,
    remaining: (faceValue: number) => `left of ${yen(faceValue)}`,
    usedUp: 'Used up',
    noOffers: {
      title: 'No offers right now',
      body: 'New coupons from your town will appear here.',
    },
    noneHeld: {
      title: 'You have no coupons',
      body: 'Buy one from Offers. It is then used first when you pay.',
    },
    detail: {
      title: 'Coupon offer',
      lastDay: 'Usable through',
      limit: 'Limit per person',
      limitValue: (limit: number, left: number) => `${limit} (you can buy ${left} more)`,
      limitReached: 'You have bought as many as one person can.',
      stores: 'Stores that take it',
      storeCount: (count: number) => (count === 1 ? '1 store' : `${count} stores`),
      quantity: 'Quantity',
      fewer: 'One fewer',
      more: 'One more',
      buy: 'Buy',
    },
    review: {
      title: 'Review purchase',
      youGet: 'You get',
      final: (date: string) =>
        `Coupons can't be turned back into money. Value left after ${date} is lost.`,
      confirm: (amount: number) => `Buy for ${yen(amount)}`,
    },
  },
  ja: {
    title: 'クーポン',
    tabs: { offers: '購入する', held: '持っている券' },
    statuses: {
      upcoming: '販売前',
      on_sale: '販売中',
      sold_out: '売り切れ',
      ended: '販売終了',
    },
    deal: (price, faceValue) => `${yen(price)} で ${yen(faceValue)} 分使えます`,
    bonus: (amount) => `${yen(amount)} おトク`,
    period: (start, end) => `${start} 〜 ${end}`,
    stock: (count) => `残り${count}口`,
    usableThrough: (date) => `${date}まで使えます`,
    endsIn: (daysLeft) => (daysLeft === 0 ? '本日まで' : `期限間近・あと${daysLeft + 1}日`),
    remaining: (faceValue) => `${yen(faceValue)} 分のうちの残額`,
    usedUp: '使用済み',
    noOffers: {
      title: '販売中のクーポンはありません',
      body: '新しいクーポンが出ると、ここに表示されます。',
    },
    noneHeld: {
      title: 'クーポンをお持ちではありません',
      body: '「購入する」から買うと、お支払いのときに先に使われます。',
    },
    detail: {
      title: 'クーポンの購入',
      lastDay: '利用期限',
      limit: 'お一人の上限',
      limitValue: (limit, left) => `${limit}口（あと${left}口）`,
      limitReached: 'お一人の上限まで購入済みです。',
      stores: '使えるお店',
      storeCount: (count) => `${count}店`,
      quantity: '口数',
      fewer: '1口減らす',
      more: '1口増やす',
      buy: '購入する',
    },
    review: {
      title: 'ご購入の確認',
      youGet: '受け取るクーポン',
      final: (date) => `クーポンは払い戻しできません。${date}を過ぎると、残りは無効になります。`,
      confirm: (amount) => `${yen(amount)} で購入する`,
    },
  },
});
