import { type Household, mergeProfiles } from '@calebasse/core';
import { useMemo } from 'react';
import { resources } from '../offline/resources';
import { useAccount } from './use-account';
import { type Loadable, useLiveData } from './use-live-data';
import { useProfile } from './use-profile';

export interface Membership {
  /** Whose weeks the app shows. */
  ownerId: string;
  isOwner: boolean;
  isShared: boolean;
}

export const useMembership = (): Membership => {
  const { userId } = useAccount();
  const { household_id } = useProfile();
  const ownerId = household_id ?? userId;
  return { ownerId, isOwner: ownerId === userId, isShared: household_id !== null };
};

/** A household of one has no document, and opens no listener. */
export const useHousehold = (): Loadable<Household> => {
  const { ownerId, isShared } = useMembership();
  const { data, pendingReason } = useLiveData(resources.household(ownerId), isShared);
  return { data: isShared ? (data?.value ?? null) : null, pendingReason };
};

/** The size, restrictions and family recipes of all members. */
export const useSharedProfile = (): Household['shared'] => {
  const profile = useProfile();
  const shared = useHousehold().data?.shared;
  // The user's own changes count at once, before the server has copied them to the household.
  return useMemo(
    () => (shared ? mergeProfiles({ ...profile, ...shared }, [profile]) : profile),
    [profile, shared],
  );
};
