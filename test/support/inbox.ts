import { setTimeout as sleep } from 'node:timers/promises';
import { getServiceUrl } from '../../dev/stack/config';
import { stackConfig } from './stack-config';

const POLL_COUNT = 50;

/** Returns the newest message that the SMTP server received for `email`, with its link. */
export const readLatestMail = async (email: string) => {
  for (let attempt = 0; attempt < POLL_COUNT; attempt += 1) {
    const mails = await (await fetch(`${getServiceUrl(stackConfig, 'inbox')}/api/email`)).json();
    const mail = mails.findLast(({ to }) => to[0].address === email);
    if (mail) {
      const link = mail.text.match(/http\S+/)[0];
      return { ...mail, link, token: new URL(link).hash.slice(1) };
    }
    await sleep(200);
  }
  throw new Error(`No mail for ${email} after ${POLL_COUNT} polls`);
};
