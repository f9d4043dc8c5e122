import { createTransport } from 'nodemailer';
import type { Mailer } from './ports';

const TIMEOUT_MS = 8000;

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  // nodemailer would wait for minutes, and takes a URL's options from its query string.
  const address = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(address.href);
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
