import { type Profile, profileSchema } from '@calebasse/core';
import type { ProfileFields } from '../api/profile';
import { resources } from '../offline/resources';
import { useAccount } from './use-account';
import { useLiveData } from './use-live-data';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';

export const DEFAULT_PROFILE: Profile = profileSchema.parse({
  household_size: 4,
  favourite_countries: [],
});

/** The signed-in layout renders no screen until the profile is known; only onboarding has none. */
export const useProfile = (): Profile =>
  useLiveData(resources.profile()).data?.value ?? DEFAULT_PROFILE;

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
