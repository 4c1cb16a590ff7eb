import type { CallableResults } from '@calebasse/core';
import { randomUUID } from 'expo-crypto';
import { exchangeLink, signInWithPassword } from '../api/auth';
import { useI18n } from '../i18n/use-i18n';
import { updateDeviceSettings, useDeviceSettings } from '../offline/device-settings';
import { showToast } from '../toast';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';

interface LinkAttempt {
  email: string;
  /** Proves that an unverified account is the user's, so that nothing changes. */
  password?: string;
  /** Confirms that the password is to be erased, and names who stays in the household. */
  keptMemberIds?: string[];
}

export type LinkExchange = OnlineMutation<LinkAttempt, CallableResults['exchangeMagicLink']>;

const getRequestId = (): string => {
  const linkRequestId = useDeviceSettings.getState().linkRequestId ?? randomUUID();
  updateDeviceSettings({ linkRequestId });
  return linkRequestId;
};

export const useLinkExchange = (token: string, onSignedIn: () => void): LinkExchange => {
  const { t } = useI18n();
  return useOnlineMutation({
    mutationFn: async ({ email, password, keptMemberIds }: LinkAttempt) => {
      if (password) await signInWithPassword(email, password);
      const isConfirmation = useDeviceSettings.getState().user !== null;
      const result = await exchangeLink({
        email,
        token,
        request_id: getRequestId(),
        ask_first: !keptMemberIds,
        kept_member_ids: keptMemberIds ?? [],
      });
      if (result.status !== 'signed_in') return result;
      updateDeviceSettings({ linkRequestId: null, isPasswordRemoved: keptMemberIds !== undefined });
      if (isConfirmation) showToast(t('signInLink.confirmed'));
      onSignedIn();
      return result;
    },
  });
};
