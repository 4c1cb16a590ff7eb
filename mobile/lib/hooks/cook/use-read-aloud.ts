import { LOCALES, type LocalizedText } from '@calebasse/core';
import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { showToast } from '../../toast';

/** Reads `text` with the phone's voice. The reading stops when the text changes or the screen closes. */
export const useReadAloud = (
  text: LocalizedText,
): { isReading: boolean; toggleReading: () => void } => {
  const { t, locale, localize } = useI18n();
  const [requestedText, setRequestedText] = useState<string | null>(null);
  const shownText = localize(text);
  // A family recipe may exist only in the other language.
  const language = text[locale] ? locale : (LOCALES.find((other) => text[other]) ?? locale);
  const isReading = requestedText === shownText;

  useEffect(() => {
    if (!isReading) return;
    let isCurrent = true;
    speak(shownText, {
      language,
      onDone: () => setRequestedText(null),
      onError: () => {
        if (isCurrent) showToast(t('cook.noVoice'));
        setRequestedText(null);
      },
    });
    return () => {
      isCurrent = false;
      setRequestedText(null);
      void stop();
    };
  }, [isReading, shownText, language, t]);

  const startReading = async (): Promise<void> => {
    // Speech uses the app's audio session, which an iPhone's silent switch mutes by default.
    await setAudioModeAsync({ playsInSilentMode: true }).catch(noop);
    setRequestedText(shownText);
  };

  return {
    isReading,
    toggleReading: () => (isReading ? setRequestedText(null) : void startReading()),
  };
};
