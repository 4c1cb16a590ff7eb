import type { Locale } from '../../schemas/common';
import { tokenizeText } from '../language/tokenize';
import { TEXTS } from '../texts';
import {
  CONDITION_PATTERN,
  PREVENTION_PATTERN,
  REACTION_PATTERNS,
  SYMPTOM_PATTERNS,
} from '../vocabulary/emergency';

/** True for signs of an allergic reaction, choking or poisoning. It needs no catalogue. */
export const isEmergency = (text: string): boolean => {
  const words = tokenizeText(text).join(' ');
  return (
    SYMPTOM_PATTERNS.some((pattern) => pattern.test(words)) ||
    REACTION_PATTERNS.every((pattern) => pattern.test(words)) ||
    (CONDITION_PATTERN.test(words) && !PREVENTION_PATTERN.test(words))
  );
};

export const getEmergencyText = (locale: Locale): string => TEXTS[locale].emergency;

export const getMedicalNote = (locale: Locale): string => TEXTS[locale].medicalNote;
