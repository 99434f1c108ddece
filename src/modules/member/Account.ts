import type { Me } from '#contract/entities';
import { accountRoutes } from '#contract/routes/account';
import type { RouteRequest } from '#contract/routes/route';
import type { Failure, Reply } from '../../services/http';
import type { Session } from '../session';
import type { Member } from './Member';

type Identity = RouteRequest<typeof accountRoutes.submitIdentity>['body'];
type BankLink = RouteRequest<typeof accountRoutes.linkBankAccount>['body'];

const uploadTimeoutMs = 120_000;

/** The changes that a member makes to their account. Each answers with what went wrong, or null. */
export class Account {
  /** What was typed into the profile form, kept in memory so that leaving it loses nothing. */
  readonly draft = new Map<string, string>();

  constructor(
    private readonly member: Member,
    private readonly session: Session,
  ) {}

  setPin(pin: string, currentPin?: string): Promise<Failure | null> {
    return this.change(() =>
      this.session.call(accountRoutes.setPin, { body: { pin, currentPin } }),
    );
  }

  async submitProfile(body: Identity, file: Blob, pin?: string): Promise<Failure | null> {
    const failure = pin === undefined ? null : await this.setPin(pin);
    const request = { body, file, timeoutMs: uploadTimeoutMs };
    return failure ?? this.change(() => this.session.call(accountRoutes.submitIdentity, request));
  }

  linkBank(body: BankLink): Promise<Failure | null> {
    return this.change(() => this.session.call(accountRoutes.linkBankAccount, { body }));
  }

  removeBank(pin: string): Promise<Failure | null> {
    return this.change(() => this.session.call(accountRoutes.removeBankAccount, { body: { pin } }));
  }

  async delete(pin: string | undefined, forfeitCoupons: boolean): Promise<Failure | null> {
    const body = { pin, forfeitCoupons };
    const reply = await this.session.call(accountRoutes.deleteAccount, { body });
    if (reply.kind !== 'ok') return reply;
    this.session.signOut('deleted');
    return null;
  }

  private async change(call: () => Promise<Reply<Me>>): Promise<Failure | null> {
    const failure = await this.member.ask(call);
    // The change may have been made all the same, or refused because our picture is old.
    if (failure) void this.member.refresh();
    return failure;
  }
}
