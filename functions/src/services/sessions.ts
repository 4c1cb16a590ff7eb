import { setTimeout as sleep } from 'node:timers/promises';
import type { SessionStatus } from '@calebasse/core';
import { getAuthAdmin } from '../storage/firebase';
import { readTombstone, writeTombstone } from '../storage/tombstones';

/** firestore.rules applies the same test in `hasSession`. */
export const getSessionStatus = async (
  userId: string,
  authTime: number,
): Promise<SessionStatus> => {
  const { valid_after, deleted } = await readTombstone(userId);
  if (authTime < valid_after) return 'revoked';
  return deleted ? 'deleted' : 'active';
};

export const revokeSessions = async (userId: string): Promise<void> => {
  await getAuthAdmin().revokeRefreshTokens(userId);
  // `auth_time` has one-second resolution: refuse this whole second, then wait for it to end so
  // that the caller's new session is accepted.
  const validAfter = Math.floor(Date.now() / 1000) + 1;
  await writeTombstone(userId, { valid_after: validAfter });
  await sleep(Math.max(0, validAfter * 1000 - Date.now()));
};
