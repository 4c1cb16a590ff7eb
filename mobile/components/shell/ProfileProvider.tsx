import type { Profile } from '@calebasse/core';
import type { ReactElement, ReactNode } from 'react';
import { PricesContext, usePricesState } from '@/lib/hooks/prices/use-prices';
import { HouseholdContext, useHouseholdState } from '@/lib/hooks/use-household';
import { ProfileContext } from '@/lib/hooks/use-profile';
import { RemovalNotice } from '../household/RemovalNotice';

const HouseholdProvider = ({ children }: { children: ReactNode }): ReactElement => (
  <HouseholdContext value={useHouseholdState()}>{children}</HouseholdContext>
);

const PricesProvider = ({ children }: { children: ReactNode }): ReactElement => (
  <PricesContext value={usePricesState()}>{children}</PricesContext>
);

export const ProfileProvider = ({
  profile,
  children,
}: {
  profile: Profile;
  children: ReactNode;
}): ReactElement => (
  <ProfileContext value={profile}>
    <HouseholdProvider>
      <PricesProvider>{children}</PricesProvider>
    </HouseholdProvider>
    <RemovalNotice />
  </ProfileContext>
);
