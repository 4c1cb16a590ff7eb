import { FUNCTIONS_REGION } from '@calebasse/core';
import type { GlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret } from 'firebase-functions/params';

export const FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  // Bounds the bill, and fits a new project's Cloud Run quota. It is a parameter because the CLI
  // reads these options before it loads functions/.env.
  maxInstances: defineInt('MAX_INSTANCES', {
    default: 10,
    description: 'The most instances of each function. One serves 80 requests at once.',
  }),
} satisfies GlobalOptions;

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
