import type { Locale } from '../../schemas/common';
import { ENGLISH_TEXTS } from './english';
import { FRENCH_TEXTS, type Texts } from './french';

export const TEXTS: Record<Locale, Texts> = { fr: FRENCH_TEXTS, en: ENGLISH_TEXTS };
