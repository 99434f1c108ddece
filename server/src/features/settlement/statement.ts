// A store's statement, as the rows of a CSV file. Codes and receipt numbers stand beside other
// text, because Excel would take them for numbers and drop their leading zeros.

export interface Period {
  /** Null for the first settlement. */
  firstDay: string | null;
  day: string;
  payDate: string;
}

export interface Totals {
  storeCode: string;
  storeName: string;
  broughtForward: number;
  sales: number;
  refunds: number;
  returned: number;
  paid: number;
  carriedForward: number;
}

export interface StatementEntry {
  bookedAt: string;
  kind: keyof typeof kinds;
  receiptNo: string | null;
  amount: number;
  couponAmount: number;
}

const kinds = {
  sale: { label: '売上 Sale', sign: 1 },
  refund: { label: '返金 Refund', sign: -1 },
  returned: { label: '振込の返却 Returned payout', sign: 1 },
};

export function summaryRows({ firstDay, day, payDate }: Period, totals: Totals): unknown[][] {
  return [
    ['精算書 Statement', `${totals.storeName}（${totals.storeCode}）`],
    ['対象期間 Period', `${firstDay ?? ''}～${day}`],
    ['前回からの繰越 Brought forward', totals.broughtForward],
    ['売上 Sales', totals.sales],
    ['返金 Refunds', -totals.refunds],
    ['振込の返却 Returned payouts', totals.returned],
    ['振込額 Payout', totals.paid],
    ['振込予定日 Pay date', totals.paid > 0 ? payDate : null],
    ['次回への繰越 Carried forward', totals.carriedForward],
    [],
    ['日時 Time', '区分 Kind', 'レシート番号 Receipt', '金額 Amount', 'うちクーポン Coupon part'],
  ];
}

export function entryRow(entry: StatementEntry): unknown[] {
  const { label, sign } = kinds[entry.kind];
  const receipt = entry.receiptNo && `No. ${entry.receiptNo}`;
  return [entry.bookedAt, label, receipt, sign * entry.amount, sign * entry.couponAmount];
}
