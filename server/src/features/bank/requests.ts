import { sql } from 'kysely';
import type { Context } from '../../context';
import { toHolderName } from '../../formats/holderName';
import type { InstructionRequest, LinkRequest } from '../../gateways/bankProtocol';

// What to ask the gateway about an id, or undefined once it has answered.

export async function pendingInstruction(
  { db }: Context,
  id: string,
): Promise<InstructionRequest | undefined> {
  const [instruction] = await db.query(sql<InstructionRequest>`
    select 'instruction' as type, transaction_id as id, direction, gateway_ref as "accountRef", amount
    from bank_instructions instruction join bank_accounts account on account.id = bank_account_id
    where transaction_id = ${id} and instruction.status = 'pending'
  `);
  return instruction;
}

type StoredLink = Omit<LinkRequest, 'accountNumber'> & {
  memberId: string;
  sealedNumber: Buffer | null;
};

export async function pendingLink(
  { db, keys }: Context,
  id: string,
): Promise<LinkRequest | { type: 'link.query'; id: string } | undefined> {
  const [stored] = await db.query(sql<StoredLink>`
    select 'link' as type, id, institution_code as "institutionCode", branch_code as "branchCode",
           account_type as "accountType", holder_name as "holderName", member_id as "memberId",
           sealed_account_number as "sealedNumber"
    from bank_accounts where id = ${id} and status = 'pending'
  `);
  if (!stored) return undefined;

  const { memberId, sealedNumber, ...link } = stored;
  if (!sealedNumber) return { type: 'link.query', id };
  return {
    ...link,
    accountNumber: keys.open(sealedNumber, memberId).toString(),
    // The kana name was checked when it was submitted.
    holderName: toHolderName(link.holderName) as string,
  };
}
