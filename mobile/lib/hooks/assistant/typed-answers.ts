import { normalizeText } from '@calebasse/core';

// biome-ignore format: a vocabulary reads better as a paragraph
const YES_PHRASES = [
  'oui+', 'ouais', 'ouai', 'wi', 'wa+w', 'ok+', 'oki', 'okay', 'd accord', 'daccord', 'dac', 'vas y', 'vasy',
  'allez', 'allez y', 'c est bon', 'c bon', 'c est ca', 'c est bien ca', 'c est parfait', 'ca marche',
  'ca me va', 'bien sur', 'parfait', 'tres bien', 'voila', 'exact', 'exactement', 'volontiers', 'je confirme',
  'confirme[rz]?', 'je valide', 'valide[rz]?', 'on fait ca', 'je veux bien', '(fais|faites|mets|ajoute|note)( (le|la|les|ca))?',
  'ye+s+', 'yeah', 'ya', 'yep', 'yup', 'sure', 'alright', 'correct', 'exactly', 'perfect', 'sawa', 'oya', 'go',
  'go ahead', 'go on', 'go for it', 'sounds good', 'that works', 'that ?s (it|right|fine)', '(do|add|save) (it|that|them)',
  'tu peux( l)? ?(ajouter|valider|le faire|y aller)', 'that one', 'celui la', 'oui (enleve|supprime|retire|vide|deplace|echange)( le)?',
  'confirm(ed)?', 'i confirm', 'va pour (ca|le dernier|celui (la|ci))', '(let ?s )?go with (that|it)( one)?',
];
const POLITE_PATTERN =
  /\b(s il (te|vous) plait|stp|svp|merci( beaucoup)?|please|pls|plz|thanks|thank you|tantie|tata|aunty|auntie|ma|o+)\b/g;
// biome-ignore format: a vocabulary reads better as a paragraph
const UNDO_PHRASES = [
  'annule[rz]?( (ca|le|la|tout))?', '(remets|remettez|remettre|laisse)( le| la)? comme (avant|c etait)', 'reviens en arriere',
  'undo( (it|that))?', 'cancel( (it|that))?', '(put|change) it back', 'revert',
];
const CONFIRMATION_PATTERN = new RegExp(`^( *(${YES_PHRASES.join('|')})\\b){1,5} *$`);
const CANCELLATION_PATTERN = new RegExp(
  `^( *(non|no|ah|oh|oups|oops|finalement|actually|pardon|sorry)\\b){0,3} *(${UNDO_PHRASES.join('|')}) *$`,
);

/** True for a message that says yes and nothing else. "Oui, mais samedi" is for the server to read. */
export const isConfirmation = (text: string): boolean =>
  !text.includes('?') &&
  CONFIRMATION_PATTERN.test(
    normalizeText(text.replace(/[👍👌✅]/gu, ' ok ')).replace(POLITE_PATTERN, ''),
  );

/** True for a message that asks to undo and nothing else. */
export const isCancellation = (text: string): boolean =>
  CANCELLATION_PATTERN.test(normalizeText(text).replace(POLITE_PATTERN, ''));
