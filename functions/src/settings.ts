import { defineSecret } from 'firebase-functions/params';

/** Holds the mail server's password: `smtps://user:password@host:465`. */
export const smtpUrlSecret = defineSecret('SMTP_URL');
export const modelKeySecret = defineSecret('MODEL_API_KEY');
export const speechKeySecret = defineSecret('SPEECH_API_KEY');

/** These have no default: without an address, nothing leaves the project. */
export const getOptionalSetting = (
  name: 'MODEL_URL' | 'MODEL_NAME' | 'SPEECH_URL',
): string | undefined => process.env[name] || undefined;

export const getRequiredSetting = (name: 'APP_URL' | 'MAIL_FROM'): string => {
  const value = process.env[name];
  if (!value) throw new Error(`Setting ${name} is missing from functions/.env`);
  return value;
};

export const getImportSettings = (): { sourceUrl: string | null; allowedHosts: string[] } => ({
  sourceUrl: process.env.RECIPE_SOURCE_URL || null,
  allowedHosts: process.env.IMPORT_ALLOWED_HOSTS?.toLowerCase().match(/[^\s,]+/g) ?? [],
});
