import { z } from 'zod';
import { limits } from './limits';
import { bareNumber, countCharacters, fullWidthKatakana, singleSpaced } from './typing';

// Each input's rule, declared once for the app's forms and for the server.

// Control characters, half a surrogate pair, and the marks that reverse the text after them.
// eslint-disable-next-line no-control-regex
const unstorable = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/u;

export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !unstorable.test(value), 'Must not contain control characters');

const digits = (count: number): z.ZodString =>
  z
    .string()
    .max(100)
    .overwrite(bareNumber)
    .regex(new RegExp(`^\\d{${count}}$`), `Must be ${count} digits`);

export const id = z.guid();
export const instant = z.iso.datetime({ offset: true });
export const calendarDate = z.iso
  .date()
  .refine((date) => date >= '1900', 'Must not be before 1900');

export const amount = z
  .int('Must be a whole number of yen')
  .min(1, 'Must be at least 1 yen')
  .max(limits.maxAmountYen, `Must be at most ${limits.maxAmountYen} yen`);
export const quantity = z.int().min(1).max(limits.maxCouponQuantity);

export const clientTxId = z
  .string()
  .regex(/^[\w-][\w.:-]{0,99}$/, 'Must be 1 to 100 letters, digits or _ . : -, such as a UUID');

export const pin = digits(6);
export const oneTimeCode = digits(6);
export const memberNo = digits(8);
export const branchCode = digits(3);
export const accountNumber = digits(7);
export const payToken = digits(24);
export const jpqrId = digits(29);
export const storeCode = text(64).min(1);

export const phone = z
  .string()
  .max(40)
  .overwrite((typed) =>
    bareNumber(typed)
      .replace(/[().]/g, '')
      .replace(/^(\+?810?|0)/, '+81'),
  )
  .regex(/^\+81(?!800)[6-9]0\d{8}$/, 'Must be a Japanese mobile number');

export const email = z
  .string()
  .max(254)
  .overwrite((typed) => typed.normalize('NFKC').trim().toLowerCase())
  .regex(z.regexes.email, 'Must be an e-mail address');

export const fullName = text(limits.maxNameCharacters).overwrite(singleSpaced).min(1);

export const kanaName = text(limits.maxNameCharacters)
  .overwrite((typed) => singleSpaced(fullWidthKatakana(typed)))
  .regex(/^[ァ-ヶ][ァ-ヶー・ ]*$/, 'Must be written in kana');

/** Takes 1952-04-09, 1952/4/9, 1952年4月9日 or 19520409, at either width. */
export const birthDate = z
  .string()
  .max(40)
  .overwrite((typed) => {
    const narrow = typed.normalize('NFKC').trim();
    const [, year, month, day] =
      /^(\d{4})(\d\d)(\d\d)$/.exec(narrow) ?? /^(\d{4})\D+(\d\d?)\D+(\d\d?)日?$/.exec(narrow) ?? [];
    return year && month && day ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : '';
  })
  .pipe(calendarDate)
  .refine((date) => Date.parse(`${date}T00:00:00+09:00`) < Date.now(), 'Must be in the past');

export const message = text(2_000)
  .trim()
  .refine(
    (value) => countCharacters(value) <= limits.maxMessageCharacters,
    `Must be at most ${limits.maxMessageCharacters} characters`,
  );

export const language = z.enum(['ja', 'en']);
export type Language = z.infer<typeof language>;

export const receiveCodePrefix = 'member:';
export const storeKeyPrefix = 'qrs_';
