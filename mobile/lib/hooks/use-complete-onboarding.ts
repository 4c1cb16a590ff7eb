import type { Answers } from '@calebasse/core';
import { useI18n } from '../i18n/use-i18n';
import { showErrorToast } from '../toast';
import { useAccount } from './use-account';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';
import { useWeekCommand } from './week/use-week-command';

export const ONBOARDING_KEY = ['onboarding'];

/** Saving the profile opens This Week, which shows its skeleton until this mutation has ended. */
export const useCompleteOnboarding = (): OnlineMutation<Answers> => {
  const { api } = useAccount();
  const { locale } = useI18n();
  const { mutateAsync } = useWeekCommand();
  return useOnlineMutation({
    mutationKey: ONBOARDING_KEY,
    onError: showErrorToast,
    retry: false,
    mutationFn: async (answers: Answers) => {
      await api.createProfile({ ...answers, locale });
      await mutateAsync({ command: { type: 'generate' } });
    },
  });
};
