import { defineSecret } from 'firebase-functions/params';

/** Holds the mail server's password: `smtps://user:password@host:465`. */
export const smtpUrlSecret = defineSecret('SMTP_URL');

export const getRequiredSetting = (name: 'APP_URL' | 'MAIL_FROM'): string => {
  const value = process.env[name];
  if (!value) throw new Error(`Setting ${name} is missing from functions/.env`);
  return value;
};
