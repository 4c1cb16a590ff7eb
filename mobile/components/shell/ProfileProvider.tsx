import type { Profile } from '@calebasse/core';
import type { ReactElement, ReactNode } from 'react';
import { HouseholdContext, useHouseholdState } from '@/lib/hooks/use-household';
import { ProfileContext } from '@/lib/hooks/use-profile';
import { RemovalNotice } from '../household/RemovalNotice';

const HouseholdProvider = ({ children }: { children: ReactNode }): ReactElement => (
  <HouseholdContext value={useHouseholdState()}>{children}</HouseholdContext>
);

export const ProfileProvider = ({
  profile,
  children,
}: {
  profile: Profile;
  children: ReactNode;
}): ReactElement => (
  <ProfileContext value={profile}>
    <HouseholdProvider>{children}</HouseholdProvider>
    <RemovalNotice />
  </ProfileContext>
);
