import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../client/devService.ts';

interface SmtpSink extends AsyncDisposable {
  url: string;
  /** Oldest first. */
  mails: Mail[];
}

/** Accepts all mail on a free loopback port and keeps it in memory. */
export async function startSmtpSink(onMail?: (mail: Mail) => void): Promise<SmtpSink> {
  const mails: Mail[] = [];

  function storeMail(recipient: string, subject = '', text = ''): void {
    const code = /^\d{6}$/m.exec(text)?.[0] ?? null;
    const mail = { id: mails.length + 1, recipient, subject, text, code };
    mails.push(mail);
    onMail?.(mail);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        session.envelope.rcptTo.forEach(({ address }) => storeMail(address, subject, text));
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    [Symbol.asyncDispose]: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
