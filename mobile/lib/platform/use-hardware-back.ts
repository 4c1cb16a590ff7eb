import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Runs `onBack` for Android's back button; `null` leaves the button to the navigator. */
export const useHardwareBack = (onBack: (() => void) | null): void => {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
};
