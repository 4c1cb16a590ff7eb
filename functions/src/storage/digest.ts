import { createHash } from 'node:crypto';

/** Tokens and addresses are stored only as this digest. */
export const computeDigest = (text: string): string =>
  createHash('sha256').update(text).digest('hex');
