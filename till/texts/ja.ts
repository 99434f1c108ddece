import type { en } from './en';

export const ja: typeof en = {
  title: 'レジ',
  loading: '読み込み中…',
  tryAgain: 'もう一度試す',
  cancel: 'やめる',
  receiptNo: 'レシート番号',
  time: '日時',
  fromBalance: '残高から',
  fromCoupons: 'クーポンから',

  key: {
    title: 'レジの設定',
    intro: '運営事務局からお渡しした店舗キーを貼り付けてください。設定は最初の1回だけです。',
    label: '店舗キー',
    connect: '接続する',
    offered: {
      title: 'このリンクには別の店舗キーが含まれています',
      body: '売上は、店舗キーの持ち主のお店に入ります。運営事務局から届いたリンクの場合だけ切り替えてください。',
    },
    keep: '今の店舗キーのまま使う',
    replace: 'リンクの店舗キーに切り替える',
    problems: {
      malformed: '店舗キーではないようです。店舗キーは qrs_ で始まります。',
      unknown: 'この店舗キーは正しくないか、無効です。最後までコピーできているかご確認ください。',
      revoked: 'このレジの店舗キーは無効になりました。運営事務局に再発行をご依頼ください。',
      cannot_save:
        '店舗キーを保存できません。https:// のアドレスで開き、データの保存を許可してください。',
    },
    unreachable: 'サーバーにつながりません',
    unreachableHelp: 'インターネット接続をご確認ください。',
    disconnect: 'このレジの接続を解除',
    disconnectHelp: 'このブラウザから店舗キーを消去します。再び使うには店舗キーが必要です。',
  },

  status: {
    live: '接続中',
    polling: '5秒ごとに確認中',
    offline: '通信できません。お会計と返金は一時停止しています。',
    silent: 'タップすると音が出ます',
  },
  tabs: { label: 'レジのメニュー', sale: 'お会計', day: '売上' },

  sale: {
    amount: '金額',
    deleteKey: '1文字消す',
    next: 'コードの読み取りへ',
    scan: 'お客さまのコードを読み取る',
    changeAmount: '金額を直す',
    code: '支払いコード',
    codeHint: 'バーコードリーダーで読むか、24桁の数字を入力します。',
    noCamera: 'カメラを使えません。バーコードリーダーで読むか、数字を入力してください。',
    take: '支払いを受ける',
    problems: {
      no_amount: '金額を入力してください。',
      bad_amount: '1円から99,999,999円までの金額を、数字で入力してください。',
      scanned_too_soon: '金額を確かめて「コードの読み取りへ」を押してから、読み取ってください。',
      not_a_pay_code:
        '24桁の支払いコードではありません。「支払う」から「見せる」を押すよう、お客さまにご案内ください。',
    },
  },

  result: {
    sending: '処理中',
    checking: '結果を確認しています…',
    checkingHelp: '結果が出るまで、やり直しや別の方法でのお会計はしないでください。',
    paid: '支払い完了',
    refunded: '返金完了',
    alreadyRefunded: {
      title: 'すでに返金済みです',
      body: 'この支払いはお客さまに戻っています。現金などで重ねて返金しないでください。',
    },
    failed: { payment: '支払われていません', refund: '返金されていません' },
    nothingMoved: 'お金は動いていません。',
    refusals: {
      payment: {
        INSUFFICIENT_BALANCE:
          '残高が足りません。チャージをご案内し、新しいコードを読み取ってください。',
        TOKEN_EXPIRED: '期限切れか、使用済みのコードです。新しいコードの表示をお願いしてください。',
        NOT_ACTIVE: 'このお客さまは現在アプリで支払えません。別のお支払い方法をご案内ください。',
        STORE_INACTIVE: 'このお店は現在、取り扱いを休止しています。運営事務局にご連絡ください。',
        RATE_LIMITED: '正しくないコードが続きました。数分待ってから、もう一度お試しください。',
        ABANDONED: 'サーバーに届かなかったため、取り消しました。もう一度読み取ってください。',
      },
      refund: {
        LIMIT_EXCEEDED:
          '返金すると、お客さまの残高が上限を超えます。残高を使うか口座に戻すようご案内し、そのあとでもう一度返金してください。',
        MEMBER_NOT_FOUND:
          'お客さまは退会済みです。レシート番号を添えてサポート窓口に連絡するよう、ご案内ください。',
        ABANDONED: 'サーバーに届かなかったため、取り消しました。もう一度お試しください。',
      },
    },
    otherRefusal: (code) =>
      `受け付けられませんでした（${code}）。続く場合は運営事務局にご連絡ください。`,
    unsaved: 'ブラウザに記録できなかったため、送信していません。端末の空き容量をご確認ください。',
    nextCustomer: '次のお会計へ',
    scanAgain: 'もう一度読み取る',
    done: '閉じる',
  },

  arrival: {
    title: 'ステッカーでの支払い',
    help: 'お客さまの画面のレシート番号と見比べてください。',
    more: (count) => `ほか${count}件は、売上の「新着」をご覧ください`,
    acknowledge: '確認',
  },

  day: {
    previous: '前の日',
    next: '次の日',
    total: (count) => `売上 ${count}件`,
    refunds: (count) => `返金済み ${count}件（売上に含まず）`,
    empty: 'この日の支払いはありません',
    emptyHelp: 'コードやステッカーで支払われると、すぐここに表示されます。',
    failed: '売上を読み込めませんでした',
    showMore: 'さらに表示',
    receipt: (receiptNo) => `No. ${receiptNo}`,
    methods: { scan: 'ステッカー', present: 'コード' },
    coupons: (yen) => `クーポン ${yen}`,
    isNew: '新着',
    isRefunded: '返金済み',
  },

  refund: {
    action: '返金',
    title: 'この支払いを返金しますか？',
    help: '全額がすぐにお客さまに戻ります。返金は取り消せません。',
    confirm: (yen) => `${yen}を返金する`,
  },
};
