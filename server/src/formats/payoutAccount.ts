import banksByCode from 'zengin-code';
import type { AccountType } from '#contract/entities';
import { toHolderName } from './holderName';
import type { ZenginAccount } from './zengin';

/** An account as an operator enters it. */
export interface PayoutAccount {
  bankCode: string;
  branchCode: string;
  accountType: AccountType;
  accountNumber: string;
  holderName: string;
  /** Readings, needed only for a bank or branch that is newer than the directory. */
  bankName?: string | null;
  branchName?: string | null;
}

/** Checks an account against the directory of banks, and names it in the banks' letters. */
export function checkPayoutAccount(
  entered: PayoutAccount,
): { account: ZenginAccount } | { problem: string } {
  const { bankCode, branchCode, accountType, accountNumber } = entered;
  const bank = banksByCode[bankCode];
  const bankReading = entered.bankName ?? bank?.kana;
  const branchReading = entered.branchName ?? bank?.branches[branchCode]?.kana;
  if (!bankReading) return { problem: `no bank has the code ${bankCode}` };
  if (!branchReading) return { problem: `bank ${bankCode} has no branch ${branchCode}` };

  const holderName = toHolderName(entered.holderName);
  if (!holderName) {
    return { problem: `the holder name "${entered.holderName}" must be in kana, A-Z and digits` };
  }
  // Transfers are routed by the codes; the format lets these two names be blank.
  const bankName = toHolderName(bankReading) ?? '';
  const branchName = toHolderName(branchReading) ?? '';
  return {
    account: { bankCode, bankName, branchCode, branchName, accountType, accountNumber, holderName },
  };
}
