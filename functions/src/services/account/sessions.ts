import { setTimeout as sleep } from 'node:timers/promises';
import type { SessionStatus } from '@calebasse/core';
import type { UserRecord } from 'firebase-admin/auth';
import { findUserById } from '../../storage/auth-users';
import { getAuthAdmin } from '../../storage/firebase';
import { readTombstone, writeTombstone } from '../../storage/tombstones';

/** In seconds; 0 if the user's sessions were never revoked. */
const getRevocationTime = ({ tokensValidAfterTime = '', metadata }: UserRecord): number => {
  const timeMs = Date.parse(tokensValidAfterTime);
  return timeMs > Date.parse(metadata.creationTime) ? timeMs / 1000 : 0;
};

/** firestore.rules applies the same test in `hasSession`, from the tombstone alone. */
export const getSessionStatus = async (
  userId: string,
  authTime: number,
): Promise<SessionStatus> => {
  const [tombstone, user] = await Promise.all([readTombstone(userId), findUserById(userId)]);
  // A password reset revokes sessions in Auth only, so the first call after it tells the rules.
  const resetTime = user ? getRevocationTime(user) : 0;
  if (resetTime > tombstone.valid_after) await writeTombstone(userId, { valid_after: resetTime });
  if (authTime < Math.max(resetTime, tombstone.valid_after)) return 'revoked';
  return tombstone.deleted ? 'deleted' : 'active';
};

export const revokeSessions = async (userId: string): Promise<void> => {
  await getAuthAdmin().revokeRefreshTokens(userId);
  // `auth_time` has one-second resolution: refuse this whole second, then wait for it to end so
  // that the caller's new session is accepted.
  const validAfter = Math.floor(Date.now() / 1000) + 1;
  await writeTombstone(userId, { valid_after: validAfter });
  await sleep(Math.max(0, validAfter * 1000 - Date.now()));
};
