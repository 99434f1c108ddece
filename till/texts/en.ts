import type { RefusalCode } from '#contract/errors';

type Explanations = Partial<Record<RefusalCode, string>>;

const paymentRefusals: Explanations = {
  INSUFFICIENT_BALANCE: 'Not enough balance. Ask the customer to charge, then scan their new code.',
  TOKEN_EXPIRED: 'This code has expired or was already used. Ask the customer for a new code.',
  NOT_ACTIVE: 'This customer cannot pay with the app right now. Ask for another way to pay.',
  STORE_INACTIVE: "This store currently doesn't accept the app. Call the wallet's operator.",
  RATE_LIMITED: 'Too many wrong codes were entered. Wait a few minutes, then try again.',
  ABANDONED: 'The payment did not reach the server and was cancelled. Scan the code again.',
};

const refundRefusals: Explanations = {
  LIMIT_EXCEEDED:
    "The refund does not fit in the customer's wallet. Ask them to spend some of their balance, or return some to their bank, and then refund again.",
  MEMBER_NOT_FOUND:
    "The customer has deleted their account. Ask them to call the wallet's support desk with the receipt number.",
  ABANDONED: 'The refund did not reach the server and was cancelled. Try again.',
};

export const en = {
  title: 'Till',
  loading: 'Loading…',
  tryAgain: 'Try again',
  cancel: 'Cancel',
  receiptNo: 'Receipt number',
  time: 'Time',
  fromBalance: 'From balance',
  fromCoupons: 'From coupons',

  key: {
    title: 'Set up this till',
    intro: "Paste the store key that the wallet's operator gave you. You only do this once.",
    label: 'Store key',
    connect: 'Connect',
    offered: {
      title: 'This link has another store key',
      body: "Payments go to the store that the key belongs to. Use it only if the wallet's operator sent it to you.",
    },
    keep: 'Keep the current key',
    replace: "Use the link's key",
    problems: {
      malformed: 'This is not a store key. A key starts with qrs_.',
      unknown: 'This key is wrong or was revoked. Check that you copied all of it.',
      revoked: "This till's key was revoked. Ask the wallet's operator for a new one.",
      cannot_save:
        'This browser cannot keep the key. Open the till over https://, and allow it to store data.',
    },
    unreachable: 'Cannot reach the server',
    unreachableHelp: 'Check the internet connection.',
    disconnect: 'Disconnect this till',
    disconnectHelp: 'This browser forgets the store key. You will need it to connect again.',
  },

  status: {
    live: 'Connected',
    polling: 'Checking every 5 seconds',
    offline: 'No connection. Payments and refunds are paused.',
    silent: 'Tap anywhere for sound',
  },
  tabs: { label: 'Till sections', sale: 'Take payment', day: 'Payments' },

  sale: {
    amount: 'Amount',
    deleteKey: 'Delete',
    next: 'Next: scan the code',
    scan: "Scan the customer's code",
    changeAmount: 'Change amount',
    code: 'Pay code',
    codeHint: 'Use a barcode reader, or type the 24 digits.',
    noCamera: 'The camera is not available. Use a barcode reader, or type the digits.',
    take: 'Take payment',
    problems: {
      no_amount: 'Enter the amount.',
      bad_amount: 'Enter whole yen, from ¥1 to ¥99,999,999.',
      scanned_too_soon: 'Check the amount and press Next before you scan the code.',
      not_a_pay_code:
        'This is not a pay code, which has 24 digits. Ask the customer to tap Pay, then Present.',
    },
  },

  result: {
    sending: 'Processing',
    checking: 'Checking result…',
    checkingHelp: 'Do not take the payment another way or repeat it. The result will appear here.',
    paid: 'Payment complete',
    refunded: 'Refund complete',
    alreadyRefunded: {
      title: 'Already refunded',
      body: 'The customer has this payment back. Do not refund it another way.',
    },
    failed: { payment: 'Not paid', refund: 'Not refunded' },
    nothingMoved: 'No money moved.',
    refusals: { payment: paymentRefusals, refund: refundRefusals },
    otherRefusal: (code: string): string =>
      `The server refused it (${code}). If this happens again, call the wallet's operator.`,
    unsaved: 'Nothing was sent, because this browser could not save it first. Free some space.',
    nextCustomer: 'Next customer',
    scanAgain: 'Scan again',
    done: 'Done',
  },

  arrival: {
    title: 'Paid by sticker',
    help: "Compare the receipt number with the customer's screen.",
    more: (count: number): string => `${count} more marked New in the list`,
    acknowledge: 'OK',
  },

  day: {
    previous: 'Previous day',
    next: 'Next day',
    total: (count: number): string => (count === 1 ? '1 payment' : `${count} payments`),
    refunds: (count: number): string => `Refunded (${count}), not in the total`,
    empty: 'No payments on this day',
    emptyHelp: 'Payments appear here as they are made, by code or by sticker.',
    failed: 'Could not load the payments',
    showMore: 'Show more',
    receipt: (receiptNo: string): string => `No. ${receiptNo}`,
    methods: { scan: 'Sticker', present: 'Code' },
    coupons: (yen: string): string => `Coupons ${yen}`,
    isNew: 'New',
    isRefunded: 'Refunded',
  },

  refund: {
    action: 'Refund',
    title: 'Refund this payment?',
    help: 'The whole amount goes back to the customer at once. This cannot be undone.',
    confirm: (yen: string): string => `Refund ${yen}`,
  },
};
