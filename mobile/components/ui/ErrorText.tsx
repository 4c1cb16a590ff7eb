import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

export const ErrorText = ({ message }: { message?: string | null }): ReactElement | null => {
  // On phones, the alert role alone is not spoken.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
};
