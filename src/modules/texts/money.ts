import { limits } from '#contract/limits';
import { formatYen as yen } from '../../utils/yen';
import { bilingual } from './bilingual';

export const money = bilingual({
  en: {
    amount: 'Amount',
    deleteDigit: 'Delete last digit',
    invalidAmount: 'Enter an amount in digits, from ¥1.',
    tooLarge: 'That amount is too large.',
    balance: (amount: number) => `Balance ${yen(amount)}`,
    yourBalance: 'Your balance',
    fromCoupons: 'From coupons',
    fromBalance: 'From balance',
    charge: {
      title: 'Charge',
      from: 'From',
      hint: (balance: number, max: number) =>
        max > 0
          ? `Balance ${yen(balance)}. You can charge up to ${yen(max)} now.`
          : `Balance ${yen(balance)}. Your wallet is full.`,
      confirm: 'Confirm',
    },
    return: {
      title: 'Return',
      to: 'To',
      returnable: (amount: number) => `Returnable amount ${yen(amount)}. There is no fee.`,
      all: (amount: number) => `Return all ${yen(amount)}`,
      tooMuch: (amount: number) => `You can return up to ${yen(amount)}.`,
      confirm: 'Confirm',
    },
    send: {
      title: 'Send',
      how: 'How to choose who gets it',
      tabs: { number: 'Number', scan: 'Scan' },
      aim: 'Point the camera at their receive code.',
      memberNo: {
        label: 'Member number',
        hint: '8 digits, shown on their Receive screen.',
        invalid: 'Enter 8 digits.',
      },
      to: 'To',
      message: 'Message',
      messageLabel: 'Message (optional)',
      messageCount: (count: number) => `${count} of ${limits.maxMessageCharacters} characters`,
      messageInvalid: `Use up to ${limits.maxMessageCharacters} ordinary characters.`,
      review: 'Review transfer',
      final: "Money that you send can't be taken back.",
      firstTime: {
        title: 'Your first transfer to this person',
        body: 'If someone told you to do this to get a refund, it is a scam. Stop, and call support.',
      },
      confirm: (amount: number) => `Send ${yen(amount)}`,
    },
    receive: {
      title: 'Receive code',
      qr: 'Your receive code, as a QR code',
      how: "Ask the sender to scan this from Send, or tell them your member number. It can't be used to take money from you.",
    },
  },
  ja: {
    amount: '金額',
    deleteDigit: '1文字消す',
    invalidAmount: '金額を1円以上の数字で入力してください。',
    tooLarge: '金額が大きすぎます。',
    balance: (amount) => `残高 ${yen(amount)}`,
    yourBalance: '現在の残高',
    fromCoupons: 'クーポンから',
    fromBalance: '残高から',
    charge: {
      title: 'チャージ',
      from: '引き落とし口座',
      hint: (balance, max) =>
        max > 0
          ? `残高 ${yen(balance)}。今回は ${yen(max)} までチャージできます。`
          : `残高 ${yen(balance)}。上限に達しているため、チャージできません。`,
      confirm: 'チャージする',
    },
    return: {
      title: '口座に戻す',
      to: '入金先の口座',
      returnable: (amount) => `戻せる金額 ${yen(amount)}。手数料はかかりません。`,
      all: (amount) => `全額（${yen(amount)}）`,
      tooMuch: (amount) => `戻せる金額は ${yen(amount)} までです。`,
      confirm: '口座に戻す',
    },
    send: {
      title: '送る',
      how: '送り先の選び方',
      tabs: { number: '会員番号', scan: '読み取る' },
      aim: '相手の方の受け取りコードにカメラを向けてください。',
      memberNo: {
        label: '会員番号',
        hint: '相手の方の「受け取る」画面にある8けたの数字です。',
        invalid: '8けたの数字を入力してください。',
      },
      to: '送り先',
      message: 'メッセージ',
      messageLabel: 'メッセージ（任意）',
      messageCount: (count) => `${count} / ${limits.maxMessageCharacters}文字`,
      messageInvalid: `${limits.maxMessageCharacters}文字以内の通常の文字で入力してください。`,
      review: '送る内容の確認',
      final: '送ったお金は取り消せません。',
      firstTime: {
        title: 'この方に送るのは初めてです',
        body: '「返金するので操作して」と言われていませんか。それは詐欺です。送らずに窓口へお電話ください。',
      },
      confirm: (amount) => `${yen(amount)} を送る`,
    },
    receive: {
      title: '受け取りコード',
      qr: 'あなたの受け取りコード（QRコード）',
      how: '相手の方に「送る」から読み取ってもらうか、会員番号をお伝えください。このコードでお金が引き出されることはありません。',
    },
  },
});
