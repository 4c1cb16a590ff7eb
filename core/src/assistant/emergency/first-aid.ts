import type { Locale } from '../../schemas/common';
import type { ReplyFields } from '../../schemas/message';
import firstAid from './first-aid.json';

export const FIRST_AID = firstAid.kinds;
export type EmergencyKind = keyof typeof FIRST_AID;
export const EMERGENCY_KINDS = Object.keys(FIRST_AID) as EmergencyKind[];

const NUMBERS: Record<string, { medical: string; fire?: string }> = firstAid.numbers;

export const findEmergencyNumber = (
  kind: EmergencyKind,
  country: string | null,
): string | undefined => {
  const numbers = NUMBERS[country ?? ''];
  return ((kind === 'fire' || kind === 'gas') && numbers?.fire) || numbers?.medical;
};

export const formatCallAdvice = (
  kind: EmergencyKind,
  country: string | null,
  locale: Locale,
): string => {
  const number = findEmergencyNumber(kind, country);
  return number
    ? firstAid.call[locale].replace('{number}', number)
    : firstAid.callUnknownNumber[locale];
};

export const formatFirstAid = (kind: EmergencyKind, locale: Locale): string =>
  FIRST_AID[kind].steps[locale].map((step, index) => `${index + 1}. ${step}`).join('\n');

export const createEmergencyReply = (
  kind: EmergencyKind,
  country: string | null,
  locale: Locale,
): ReplyFields => ({
  kind: 'emergency',
  emergency: kind,
  text: `${formatCallAdvice(kind, country, locale)}\n\n${FIRST_AID[kind].title[locale]}\n${formatFirstAid(kind, locale)}`,
});
