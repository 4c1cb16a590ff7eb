import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export const MicrophoneDeniedSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useI18n();
  const [isBrowserHelpShown, setIsBrowserHelpShown] = useState(false);

  // A page cannot open the browser's settings, so it says where they are.
  const handleOpenSettings = (): void =>
    Platform.OS === 'web' ? setIsBrowserHelpShown(true) : void openSettings();

  return (
    <Sheet title={t('voice.deniedTitle')} onClose={onClose}>
      <Text color="muted">{t('voice.deniedHint')}</Text>
      {isBrowserHelpShown ? (
        <Banner tone="notice" icon="mic-off-outline" title={t('voice.browserHelp')} />
      ) : (
        <Button isLarge label={t('voice.openSettings')} onPress={handleOpenSettings} />
      )}
      <Button tone="plain" label={t('voice.typeInstead')} onPress={onClose} />
    </Sheet>
  );
};
