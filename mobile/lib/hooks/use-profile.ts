import { type Profile, profileSchema } from '@calebasse/core';
import { createContext, use } from 'react';
import type { ProfileFields } from '../api/profile';
import { resources } from '../offline/resources';
import { useAccount } from './use-account';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';

export const DEFAULT_PROFILE: Profile = profileSchema.parse({
  household_size: 4,
  favourite_countries: [],
});

/** Nearly every hook reads the profile, so one observer shares it. Onboarding sees the default. */
export const ProfileContext = createContext(DEFAULT_PROFILE);

export const useProfile = (): Profile => use(ProfileContext);

export const useUpdateProfile = (): OnlineMutation<ProfileFields> => {
  const { api, cache } = useAccount();
  return useOnlineMutation({
    scope: { id: 'profile' },
    mutationFn: async (fields: ProfileFields) => {
      await api.updateProfile(fields);
      await cache.update(resources.profile(), (stored) =>
        stored?.value ? { value: { ...stored.value, ...fields } } : stored,
      );
    },
  });
};
