import type { SignIn } from '#contract/routes/account';
import { keychain } from './keychain';
import { storage } from './storage';

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

// iOS keeps the keychain when an app is deleted, but not its plain storage. So tokens count only
// while plain storage names their member.
const memberKey = 'signedInMember';

export function tokensOf({ user, accessToken, refreshToken }: SignIn): Tokens {
  return { userId: user.id, accessToken, refreshToken };
}

export async function saveSignIn(signIn: SignIn): Promise<void> {
  await keychain.write(JSON.stringify(tokensOf(signIn)));
  await storage.write(memberKey, signIn.user.id);
}

export async function loadSignIn(): Promise<Tokens | null> {
  const [secret, userId] = await Promise.all([keychain.read(), storage.read<string>(memberKey)]);
  if (secret === null) return null;
  const tokens = JSON.parse(secret) as Tokens;
  if (tokens.userId === userId) return tokens;
  await keychain.clear();
  return null;
}

export async function forgetSignIn(): Promise<void> {
  await Promise.all([keychain.clear(), storage.remove(memberKey)]);
}
