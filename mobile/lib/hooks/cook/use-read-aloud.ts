import { LOCALES, type LocalizedText } from '@calebasse/core';
import { speak, stop } from 'expo-speech';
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

  return { isReading, toggleReading: () => setRequestedText(isReading ? null : shownText) };
};
