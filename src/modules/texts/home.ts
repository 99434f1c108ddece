import { formatYen as yen } from '../../utils/yen';
import { bilingual } from './bilingual';

export const home = bilingual({
  en: {
    balance: 'Balance',
    asOf: (time: string) => `Last known, as of ${time}`,
    pending: (amount: number) => `${yen(amount)} is being processed by the bank`,
    coupons: (amount: number) => `Plus ${yen(amount)} in coupons`,
    pay: 'Pay',
    tiles: {
      charge: 'Charge',
      send: 'Send',
      receive: 'Receive',
      return: 'Return',
      coupons: 'Coupons',
      stores: 'Stores',
    },
    waitingFor: {
      terms: 'Terms first',
      profile: 'ID first',
      kyc: 'After review',
      bank: 'Bank first',
      frozen: 'Frozen',
    },
    continueSetup: 'Continue setup',
    temporaryPin: 'You are using a temporary PIN',
    unresolved: {
      title: 'Checking your last action',
      body: 'Until its result is known, no other money can be moved.',
    },
    seeProgress: 'See progress',
    recent: 'Recent activity',
    recentOutdated: 'This list could not be updated. Newer activity may be missing.',
    seeAll: 'See all',
  },
  ja: {
    balance: '残高',
    asOf: (time) => `${time} 時点の残高です`,
    pending: (amount) => `${yen(amount)} を銀行で処理中です`,
    coupons: (amount) => `ほかにクーポン ${yen(amount)}`,
    pay: '支払う',
    tiles: {
      charge: 'チャージ',
      send: '送る',
      receive: '受け取る',
      return: '口座に戻す',
      coupons: 'クーポン',
      stores: '使えるお店',
    },
    waitingFor: {
      terms: '規約の同意後',
      profile: '本人確認後',
      kyc: '審査の完了後',
      bank: '口座の登録後',
      frozen: '停止中',
    },
    continueSetup: '手続きを続ける',
    temporaryPin: '仮の暗証番号をお使いです',
    unresolved: {
      title: '直前のお手続きを確認しています',
      body: '結果がわかるまで、ほかのお金の操作はできません。',
    },
    seeProgress: '状況を見る',
    recent: '最近のお取引',
    recentOutdated: '更新できませんでした。新しいお取引が表示されていないことがあります。',
    seeAll: 'すべて見る',
  },
});
