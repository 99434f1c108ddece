import { autorun, makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import { brightness } from '../../services/brightness';
import { elapsedMs } from '../../services/clock';
import { msBetween } from '../../utils/dates';
import type { MoneyAttempt } from '../attempt';
import type { Connection } from '../connection';
import type { Problem } from '../texts';

type Issue =
  | { state: 'none' | 'asking' }
  | { state: 'issued'; token: string; usesCoupons: boolean; deadlineMs: number }
  | { state: 'failed'; problem: Problem };

/** Keeps a live code on the Present tab while it is in view, and none at any other time. */
export class PayCode {
  usesCoupons = true;
  secondsLeft = 0;
  private issue: Issue = { state: 'none' };
  private isOpen = false;
  private nextTick: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(
    private readonly attempt: MoneyAttempt,
    private readonly connection: Connection,
  ) {
    makeAutoObservable<this, 'issue'>(this, { issue: observableRef });
  }

  get token(): string | null {
    const isOut = this.attempt.current.state === 'presenting';
    return isOut && this.issue.state === 'issued' ? this.issue.token : null;
  }

  get problem(): Problem | null {
    return this.issue.state === 'failed' ? this.issue.problem : null;
  }

  private get isInView(): boolean {
    return this.isOpen && this.connection.isForeground;
  }

  watch(): () => void {
    const stops = [
      autorun(() => this.keepUp()),
      reaction(() => this.isInView, setBrightness),
      reaction(
        () => this.connection.isOnline,
        () => this.retry(),
      ),
    ];
    return () => {
      this.setOpen(false);
      clearTimeout(this.nextTick);
      for (const stop of stops) stop();
    };
  }

  setOpen(isOpen: boolean): void {
    this.isOpen = isOpen;
    this.retry();
  }

  setUsesCoupons(usesCoupons: boolean): void {
    this.usesCoupons = usesCoupons;
  }

  retry(): void {
    if (this.issue.state === 'failed') this.issue = { state: 'none' };
  }

  private keepUp(): void {
    const { issue, attempt } = this;
    const isWanted = this.isInView && this.connection.isOnline;
    if (issue.state === 'asking' || issue.state === 'failed') return;
    const isGood =
      issue.state === 'issued' && issue.usesCoupons === this.usesCoupons && this.secondsLeft > 0;
    if (attempt.current.state === 'presenting' && !(isWanted && isGood)) {
      runInAction(() => void attempt.withdrawPayCode());
    } else if (attempt.isIdle && isWanted) {
      runInAction(() => void this.ask());
    }
  }

  private async ask(): Promise<void> {
    const { usesCoupons } = this;
    // Counted from the asking, so that the screen never outlasts the server's own count.
    const askedMs = elapsedMs();
    this.issue = { state: 'asking' };
    const reply = await this.attempt.issuePayCode(usesCoupons);
    runInAction(() => {
      if (reply.kind !== 'ok') return void (this.issue = { state: 'failed', problem: reply });
      const { token, serverTime, expiresAt } = reply.answer;
      const deadlineMs = askedMs + msBetween(serverTime, expiresAt);
      this.issue = { state: 'issued', token, usesCoupons, deadlineMs };
      this.tick();
    });
  }

  private tick(): void {
    clearTimeout(this.nextTick);
    if (this.issue.state !== 'issued' || this.token === null) return;
    const msLeft = this.issue.deadlineMs - elapsedMs();
    this.secondsLeft = Math.max(0, Math.ceil(msLeft / 1000));
    if (msLeft > 0) this.nextTick = setTimeout(() => this.tick(), msLeft % 1000 || 1000);
  }
}

/** A phone that will not change its brightness can still show the code. */
function setBrightness(isMaximum: boolean): void {
  void Promise.allSettled([isMaximum ? brightness.maximise() : brightness.restore()]);
}
