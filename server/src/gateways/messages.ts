import { createTransport } from 'nodemailer';
import twilio from 'twilio';
import { invalidField, Unavailable } from '../refusal';
import type { LiveSettings } from '../settings';

export interface Message {
  /** A phone number in E.164, or an e-mail address. */
  to: string;
  subject: string;
  text: string;
  /** The one-time code in the text, if there is one. */
  code?: string;
}

export type SendMessage = (message: Message) => Promise<void>;

interface ProviderError {
  code?: string | number;
  command?: string;
  responseCode?: number;
}

const timeoutMs = 10_000;
/** Twilio's codes for a number that is invalid, has opted out, or is not a mobile. */
const refusedNumberCodes: unknown[] = [21211, 21610, 21614];

/** Keeps only the provider's code, because its message quotes the address. */
function explain({ code, command, responseCode = 0 }: ProviderError): never {
  if (refusedNumberCodes.includes(code)) throw invalidField('phone', 'Cannot receive SMS');
  if (command === 'RCPT TO' && responseCode >= 500)
    throw invalidField('email', 'Cannot receive e-mail');
  throw new Unavailable(`A message was not sent: ${code}`);
}

/** Sends e-mail by SMTP, and SMS through Twilio. */
export function createMessageSender(settings: LiveSettings): SendMessage {
  const mail = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  const sms = twilio(settings.TWILIO_ACCOUNT_SID, settings.TWILIO_AUTH_TOKEN, {
    timeout: timeoutMs,
  });
  sms.api.baseUrl = settings.TWILIO_API_URL;

  return async ({ to, subject, text }) => {
    const sending = to.includes('@')
      ? mail.sendMail({ from: settings.MAIL_FROM, to, subject, text })
      : sms.messages.create({ from: settings.TWILIO_FROM, to, body: text });
    await sending.catch(explain);
  };
}
