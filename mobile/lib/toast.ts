import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './i18n/error-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const VISIBILITY_MS = 4000;
const ACTION_VISIBILITY_MS = 8000;

export const showToast = (message: string, action?: ToastAction): void => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
  });
};

export const showErrorToast = (error: unknown): void => showToast(getErrorMessage(error));
