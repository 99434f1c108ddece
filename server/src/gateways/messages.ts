import { createTransport } from 'nodemailer';
import twilio from 'twilio';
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

const timeoutMs = 10_000;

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
    if (to.includes('@')) await mail.sendMail({ from: settings.MAIL_FROM, to, subject, text });
    else await sms.messages.create({ from: settings.TWILIO_FROM, to, body: text });
  };
}
