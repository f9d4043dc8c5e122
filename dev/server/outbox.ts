import type { Mail, Mailer, PushSender, SmsSender } from '../../server/ports';

export interface Outbox {
  mail: Mail[];
  sms: { to: string; text: string }[];
  push: { token: string; title: string; body: string }[];
}

export interface RecordingSenders {
  outbox: Outbox;
  mailer: Mailer;
  smsSender: SmsSender;
  pushSender: PushSender;
}

/** Senders that send nothing: they keep each message, and tell `announce` about it. */
export function recordingSenders(announce: (line: string) => void = () => {}): RecordingSenders {
  const outbox: Outbox = { mail: [], sms: [], push: [] };
  return {
    outbox,
    mailer: {
      async send(mail) {
        outbox.mail.push(mail);
        announce(`Email to ${mail.to}: ${mail.subject}\n${mail.text}`);
      },
    },
    smsSender: {
      async send(to, text) {
        outbox.sms.push({ to, text });
        announce(`SMS to ${to}: ${text}`);
      },
    },
    pushSender: {
      async send(token, title, body) {
        outbox.push.push({ token, title, body });
        announce(`Push: ${title}: ${body}`);
      },
    },
  };
}
