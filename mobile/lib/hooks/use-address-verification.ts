import { useQuery } from '@tanstack/react-query';
import { fetchIsEmailVerified, requestLink } from '../api/auth';
import { useI18n } from '../i18n/use-i18n';
import { useDeviceSettings } from '../offline/device-settings';
import { showErrorToast, showToast } from '../toast';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';

export const useAddressVerification = (): { isNeeded: boolean; request: OnlineMutation } => {
  const { t, locale } = useI18n();
  const email = useDeviceSettings(({ user }) => user?.email ?? '');
  const { data: isVerified } = useQuery({
    queryKey: ['isEmailVerified'],
    queryFn: fetchIsEmailVerified,
    persister: undefined,
    staleTime: 0,
  });
  const request = useOnlineMutation({
    retry: false,
    mutationFn: () => requestLink(email, locale, 'verify'),
    onSuccess: () => showToast(t('signInLink.verifySent', { email })),
    onError: showErrorToast,
  });
  return { isNeeded: isVerified === false, request };
};
