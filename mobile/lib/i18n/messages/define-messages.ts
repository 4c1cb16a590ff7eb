import type { Locale } from '@calebasse/core';

/** Makes the compiler require the same keys in English as in French. */
export const defineMessages = <Messages>(messages: {
  fr: Messages;
  en: NoInfer<Messages>;
}): Record<Locale, Messages> => messages;
