import { normalizeText } from '@calebasse/core';

// biome-ignore format: a vocabulary reads better as a paragraph
const YES_PHRASES = [
  'oui', 'ouais', 'wi', 'waaw', 'ok', 'okay', 'd accord', 'daccord', 'vas y', 'allez y', 'c est bon', 'ca marche',
  'bien sur', 'je confirme', 'confirme', 'confirmer', 'je valide', 'fais ca', 'fais le', 'je veux bien', 'yes',
  'yeah', 'yep', 'yup', 'sure', 'alright', 'go ahead', 'do it', 'do that', 'confirm', 'i confirm',
];
const POLITE_PATTERN = /\b(s il (te|vous) plait|stp|svp|merci|please|thanks|thank you|tantie)\b/g;
const CONFIRMATION_PATTERN = new RegExp(`^( *(${YES_PHRASES.join('|')})\\b)+ *$`);

/** True for a message that says yes and nothing else. "Oui, mais samedi" is for the server to read. */
export const isConfirmation = (text: string): boolean =>
  !text.includes('?') && CONFIRMATION_PATTERN.test(normalizeText(text).replace(POLITE_PATTERN, ''));
