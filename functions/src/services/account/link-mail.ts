import type { LinkPurpose, Locale } from '@calebasse/core';
import escapeHtml from 'lodash/escape.js';
import { getRequiredSetting, smtpUrlSecret } from '../../settings';
import { parseSmtpUrl } from './smtp-url';

const SMTP_TIMEOUT_MS = 8000;

const SIGN_IN_TEXTS = {
  fr: {
    subject: 'Votre lien de connexion à Calebasse',
    introduction: 'Ouvrez ce lien pour vous connecter à Calebasse :',
    action: 'Me connecter',
    footer:
      'Il est valable 15 minutes et ne sert qu’une fois. Si vous ne l’avez pas demandé, ignorez ce message.',
  },
  en: {
    subject: 'Your Calebasse sign-in link',
    introduction: 'Open this link to sign in to Calebasse:',
    action: 'Sign me in',
    footer:
      'It is valid for 15 minutes and works once. If you didn’t ask for it, ignore this message.',
  },
} satisfies Record<Locale, object>;

const VERIFY_TEXTS = {
  fr: {
    subject: 'Confirmez votre adresse pour Calebasse',
    introduction: 'Bienvenue ! Ouvrez ce lien pour confirmer que cette adresse est la vôtre :',
    action: 'Confirmer mon adresse',
    footer: 'Il est valable 48 heures. Si vous n’avez pas créé de compte, ignorez ce message.',
  },
  en: {
    subject: 'Confirm your address for Calebasse',
    introduction: 'Welcome! Open this link to confirm that this address is yours:',
    action: 'Confirm my address',
    footer: 'It is valid for 48 hours. If you didn’t create an account, ignore this message.',
  },
} satisfies Record<Locale, object>;

const MAIL_TEXTS = { sign_in: SIGN_IN_TEXTS, verify: VERIFY_TEXTS };

export const sendLinkMail = async (
  email: string,
  token: string,
  purpose: LinkPurpose,
  locale: Locale,
): Promise<void> => {
  // Imported on demand: every function shares this bundle, and only one sends mail.
  const { createTransport } = await import('nodemailer');
  // The token is in the fragment, which browsers and mail scanners never send to a server.
  const link = new URL(`/sign-in-link#${token}`, getRequiredSetting('APP_URL')).href;
  const { subject, introduction, action, footer } = MAIL_TEXTS[purpose][locale];
  const smtpUrl = parseSmtpUrl(smtpUrlSecret.value());
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    smtpUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  await createTransport(smtpUrl.href).sendMail({
    from: getRequiredSetting('MAIL_FROM'),
    to: { name: '', address: email },
    subject,
    text: `${introduction}\n\n${link}\n\n${footer}\n`,
    html: `<div lang="${locale}" style="font:16px/1.5 sans-serif;color:#2A1B12;background:#FAF4EA;padding:26px">
<h1 style="font:28px Georgia,serif">Calebasse</h1><p>${introduction}</p>
<p><a href="${escapeHtml(link)}" style="display:inline-block;padding:14px 26px;border-radius:27px;background:#A8401C;color:#FFFFFF;text-decoration:none">${action}</a></p>
<p style="color:#6B5849">${footer}</p></div>`,
  });
};
