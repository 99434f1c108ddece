import { z } from 'zod';
import { recordedRefusal, refusalCode } from './errors';
import { calendarDate, id, instant } from './fields';

const yen = z.int().min(0);

export const onboardingState = z.enum(['terms', 'profile', 'kyc', 'bank', 'active']);
export type OnboardingState = z.infer<typeof onboardingState>;

export const user = z.object({
  id,
  memberNo: z.string(),
  phone: z.string().nullable().describe('E.164, such as +819012345678'),
  email: z.string().nullable(),
  onboardingState,
  termsVersionAccepted: z.string().nullable(),
  hasPin: z.boolean(),
  mustChangePin: z.boolean().describe('The PIN is a temporary one from the operator'),
  frozen: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const identity = z.object({
  userId: id,
  fullName: z.string().nullable(),
  kanaName: z.string().nullable(),
  birthDate: calendarDate.nullable(),
  kycStatus: z.enum(['none', 'pending', 'approved', 'rejected']),
  rejectReason: z.string().nullable(),
});
export type Identity = z.infer<typeof identity>;

export const accountType = z.enum(['ordinary', 'current']);
export type AccountType = z.infer<typeof accountType>;

export const bankAccount = z.object({
  id,
  userId: id,
  institutionCode: z.string(),
  branchCode: z.string(),
  accountType,
  accountNumberLast4: z.string(),
  holderName: z.string(),
  status: z.enum(['pending', 'verified', 'failed', 'removed']),
  authUrl: z.string().nullable().describe("The bank's page where the holder authenticates"),
  failureReason: z.enum(['refused', 'already_linked', 'replaced']).nullable(),
});
export type BankAccount = z.infer<typeof bankAccount>;

export const wallet = z.object({
  userId: id,
  balanceCharged: yen,
  balanceReceived: yen,
  balanceTotal: yen,
  returnable: yen,
  pendingAmount: yen.describe('Charges and returns that wait for the bank'),
  headroom: yen.describe('How much more the wallet can take'),
  version: z.int().describe('Only grows: drop a wallet older than the one you hold'),
  updatedAt: instant,
});
export type Wallet = z.infer<typeof wallet>;

export const transactionType = z.enum([
  'charge',
  'payment',
  'transfer_out',
  'transfer_in',
  'return',
  'coupon_purchase',
  'coupon_use',
  'correction_in',
  'correction_out',
]);
export type TransactionType = z.infer<typeof transactionType>;

/** What a member and a store both see of a transaction. */
const transactionCore = z.object({
  id,
  clientTxId: z.string().nullable().describe("The caller's own id for it, if the caller made it"),
  type: transactionType.nullable().describe('Null for an id abandoned before its request came'),
  amount: yen.describe('The full price, coupon part included'),
  couponAmount: yen,
  storeId: id.nullable(),
  status: z.enum(['pending', 'completed', 'failed', 'reversed']),
  failureCode: z.union([refusalCode, z.literal('BANK_REFUSED')]).nullable(),
  refusal: recordedRefusal.nullable().describe('Set when the request was refused'),
  receiptNo: z.string().nullable(),
  createdAt: instant,
  reversedAt: instant.nullable(),
});

export const transaction = transactionCore.extend({
  userId: id,
  storeName: z.string().nullable(),
  counterpartyId: id.nullable(),
  counterpartyName: z.string().nullable().describe('Masked'),
  couponId: id.nullable(),
  couponTitle: z.string().nullable(),
  paymentId: id.nullable().describe('The payment that a coupon_use belongs to'),
  message: z.string().nullable().describe("A transfer's message, or a correction's reason"),
});
export type Transaction = z.infer<typeof transaction>;

/** A payment as its store sees it, with nothing about the payer. */
export const storeTransaction = transactionCore.extend({
  method: z.enum(['scan', 'present']).nullable(),
});
export type StoreTransaction = z.infer<typeof storeTransaction>;

export const outcome = z.object({ transaction, wallet });
export type Outcome = z.infer<typeof outcome>;

/** A store's use of a pay token. A declined one has a failed transaction. */
export const redemption = z.object({
  token: z.string(),
  transactionId: id,
  storeName: z.string(),
  amount: yen,
  transaction,
  wallet,
});
export type Redemption = z.infer<typeof redemption>;

export const me = z.object({
  user,
  identity,
  bankAccount: bankAccount.nullable().describe('The verified account'),
  pendingBankAccount: bankAccount.nullable().describe('The newest link, if pending or failed'),
  wallet,
  latestRedemption: redemption.nullable(),
  termsVersion: z.string().nullable().describe('The version in force'),
});
export type Me = z.infer<typeof me>;

export const recipient = z.object({
  memberNo: z.string(),
  maskedName: z.string(),
  isFirstTransfer: z.boolean(),
});
export type Recipient = z.infer<typeof recipient>;

export const acceptance = z.enum(['own', 'network']);

export const store = z.object({
  id,
  name: z.string(),
  kanaName: z.string().nullable(),
  category: z.string(),
  area: z.string(),
  address: z.string().nullable(),
  acceptance,
  storeCode: z.string(),
  active: z.boolean(),
  note: z.string().nullable(),
});
export type Store = z.infer<typeof store>;

export const couponOffer = z.object({
  id,
  issuer: z.string(),
  title: z.string(),
  faceValue: yen,
  price: yen,
  saleStart: instant,
  saleEnd: instant,
  useEnd: calendarDate.describe('The last usable day'),
  stockTotal: z.int(),
  stockSold: z.int(),
  stockRemaining: z.int(),
  perUserLimit: z.int(),
  limitRemaining: z.int().describe("What is left of the member's limit"),
  storeIds: z.array(id).optional().describe('Left out with ?brief=true'),
  storeCount: z.int(),
  status: z.enum(['upcoming', 'on_sale', 'sold_out', 'ended']),
});
export type CouponOffer = z.infer<typeof couponOffer>;

export const heldCoupon = z.object({
  id,
  userId: id,
  offerId: id,
  issuer: z.string(),
  title: z.string(),
  faceValue: yen.describe('Of all the units in this purchase'),
  remainingValue: yen,
  useEnd: calendarDate.describe('The last usable day'),
  expiresOn: calendarDate.describe('The day after useEnd'),
  daysLeft: z.int().describe('0 on the last usable day'),
});
export type HeldCoupon = z.infer<typeof heldCoupon>;
