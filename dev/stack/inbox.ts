import { MailDev } from 'maildev';
import { LOOPBACK_HOST, type StackConfig } from './config';

/** Starts an SMTP server that delivers nothing and shows its mail on a web page. */
export const startInbox = async ({
  ports,
  listenHost,
}: StackConfig): Promise<() => Promise<void>> => {
  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: ports.smtp,
    webIp: listenHost,
    web: ports.inbox,
    silent: true,
  });
  await inbox.start();
  return () => inbox.stop();
};
