import { type Household, mergeProfiles } from '@calebasse/core';
import { createContext, use, useMemo } from 'react';
import { resources } from '../offline/resources';
import { useAccount } from './use-account';
import { type Loadable, useLiveData } from './use-live-data';
import { DEFAULT_PROFILE, useProfile } from './use-profile';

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

/** A household of one has no document, so its `data` stays `null`. */
interface HouseholdState extends Loadable<Household> {
  isKnown: boolean;
  sharedProfile: Household['shared'];
}

/** Merging costs time in proportion to the family recipes, so it is done once for every hook. */
export const HouseholdContext = createContext<HouseholdState>({
  data: null,
  pendingReason: 'loading',
  isKnown: false,
  sharedProfile: DEFAULT_PROFILE,
});

export const useHouseholdState = (): HouseholdState => {
  const profile = useProfile();
  const { ownerId, isShared } = useMembership();
  const { data: stored, pendingReason } = useLiveData(resources.household(ownerId), isShared);
  const data = isShared ? (stored?.value ?? null) : null;
  // The user's own changes count at once, before the server has copied them to the household.
  const sharedProfile = useMemo(
    () => (data ? mergeProfiles({ ...profile, ...data.shared }, [profile]) : profile),
    [profile, data],
  );
  return useMemo(
    () => ({ data, pendingReason, sharedProfile, isKnown: data !== null || !isShared }),
    [data, pendingReason, sharedProfile, isShared],
  );
};

export const useHousehold = (): HouseholdState => use(HouseholdContext);

/** The size, restrictions and family recipes of all members. */
export const useSharedProfile = (): Household['shared'] => useHousehold().sharedProfile;
