import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { readSettings, secretSettings, type Mode } from '../settings';

type Purpose =
  | 'access tokens'
  | 'refresh tokens'
  | 'one-time codes'
  | 'pins'
  | 'sealing'
  | 'sandbox gateway'
  | 'digest';

const cipherName = 'aes-256-gcm';
const nonceBytes = 12;
const tagBytes = 16;

/** One secret, and a separate key from it for each purpose. */
export class Keys {
  constructor(private readonly secret: string) {}

  for(purpose: Purpose): Buffer {
    return Buffer.from(hkdfSync('sha256', this.secret, 'qrpay', purpose, 32));
  }

  /** Encrypts for one member: the result does not open as anybody else's. */
  seal(plain: Buffer, memberId: string): Buffer {
    const nonce = randomBytes(nonceBytes);
    const cipher = createCipheriv(cipherName, this.for('sealing'), nonce);
    cipher.setAAD(Buffer.from(memberId));
    return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  }

  open(sealed: Buffer, memberId: string): Buffer {
    const cipher = createDecipheriv(
      cipherName,
      this.for('sealing'),
      sealed.subarray(0, nonceBytes),
    );
    cipher.setAAD(Buffer.from(memberId)).setAuthTag(sealed.subarray(-tagBytes));
    return Buffer.concat([cipher.update(sealed.subarray(nonceBytes, -tagBytes)), cipher.final()]);
  }
}

/** A sandbox keeps a secret of its own in its database. Live mode's never goes there. */
export async function loadKeys(db: Database, mode: Mode): Promise<Keys> {
  const keys = new Keys(
    mode === 'live' ? readSettings(secretSettings).SECRET_KEY : await db.call('sandbox.secret'),
  );

  // With another key every PIN would be wrong, and members would lock themselves out.
  const digest = keys.for('digest').toString('hex');
  const matches = await db.query(sql`
    update region set secret_digest = ${digest}
    where coalesce(secret_digest = ${digest}, true) returning 1
  `);
  if (matches.length === 0) {
    throw new Error('SECRET_KEY is not the one that this database was first served with.');
  }
  return keys;
}
