// The model's nouns. Its limits are written out again on purpose: it shares nothing with the server.
import type { Answer, BankMode, Request, Transaction } from './commands';

export const maxChargeYen = 50_000;
export const maxBalanceYen = 100_000;
const maxDailyTransferYen = 50_000;
export const tokenLifeMs = 60_000;

const hourMs = 3_600_000;
const dayMs = 24 * hourMs;
export const japanDay = (ms: number) => Math.floor((ms + 9 * hourMs) / dayMs);
export const japanTime = (day: number, hour = 0) => day * dayMs + (hour - 9) * hourMs;

export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** One id of one caller. It has no request if it was abandoned first. */
interface Claim {
  request?: Request;
  answer: Answer;
}

export interface Cash {
  charged: number;
  received: number;
}

export interface Member extends Cash {
  claims: Map<string, Claim>;
  /** A return remembers the cash that it took. */
  atBank: { transaction: Transaction; taken?: Cash }[];
  sentByDay: Record<number, number>;
  /** By offer. Lapsed value stays here, and is never usable again. */
  couponValue: number[];
  unitsBought: number[];
  account?: number;
  accountToVerify?: number;
  frozen: boolean;
  deleted: boolean;
}

interface Store {
  claims: Map<string, Claim>;
  active: boolean;
  takings: number;
}

interface Offer {
  price: number;
  faceValue: number;
  saleStartMs: number;
  saleEndMs: number;
  lastDay: number;
  stockLeft: number;
  perUserLimit: number;
  stores: number[];
}

export interface Token {
  member: Member;
  answer: Answer;
  useCoupons: boolean;
  issuedAtMs: number;
}

interface Payment {
  transaction: Transaction;
  member: number;
  store: number;
  cash: Cash;
  couponValue: number[];
}

export interface State {
  nowMs: number;
  bankMode: BankMode;
  members: Member[];
  stores: Store[];
  offers: Offer[];
  tokens: Token[];
  payments: Payment[];
  /** All the money that there should be: what the bank and the issuers have put in. */
  fundedYen: number;
}

/** A town at ten in the morning, with three days of sales and expiry ahead. */
export function openingState(day: number): State {
  const balances = [100_000, 70_000, 30_000, 0];
  return {
    nowMs: japanTime(day, 10),
    bankMode: 'ok',
    members: balances.map((charged, place) => ({
      charged,
      received: 0,
      claims: new Map(),
      atBank: [],
      sentByDay: {},
      couponValue: [0, 0],
      unitsBought: [0, 0],
      account: -1 - place,
      frozen: false,
      deleted: false,
    })),
    stores: [true, true, false].map((active) => ({ claims: new Map(), active, takings: 0 })),
    // The one that goes on sale later expires sooner.
    offers: [
      {
        price: 1_000,
        faceValue: 1_200,
        saleStartMs: japanTime(day, 9),
        saleEndMs: japanTime(day + 2, 12),
        lastDay: day + 2,
        stockLeft: 8,
        perUserLimit: 5,
        stores: [0, 1],
      },
      {
        price: 5_000,
        faceValue: 6_500,
        saleStartMs: japanTime(day, 14),
        saleEndMs: japanTime(day + 1, 15),
        lastDay: day + 1,
        stockLeft: 30,
        perUserLimit: 8,
        stores: [1],
      },
    ],
    tokens: [],
    payments: [],
    fundedYen: sum(balances),
  };
}

export const balanceOf = (member: Member) => member.charged + member.received;
export const pendingOf = (member: Member) => sum(member.atBank.map((at) => at.transaction.amount));
export const headroomOf = (member: Member) => maxBalanceYen - balanceOf(member) - pendingOf(member);
export const isActive = (member: Member) => !member.frozen && member.account !== undefined;

export const sendableToday = ({ nowMs }: State, member: Member) =>
  maxDailyTransferYen - (member.sentByDay[japanDay(nowMs)] ?? 0);

/** The value of each offer's coupons that the member can use now, at one store or anywhere. */
export const usableCoupons = ({ offers, nowMs }: State, member: Member, store?: number) =>
  offers.map(({ lastDay, stores }, offer) =>
    japanDay(nowMs) <= lastDay && (store === undefined || stores.includes(store))
      ? member.couponValue[offer]
      : 0,
  );

/** The sales' starts and ends, and the next midnight. */
export const calendarOf = ({ offers, nowMs }: State) => [
  japanTime(japanDay(nowMs) + 1),
  ...offers.flatMap(({ saleStartMs, saleEndMs }) => [saleStartMs, saleEndMs]),
];
