import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { VoiceInput } from '@/lib/hooks/assistant/use-voice-input';
import { useI18n } from '@/lib/i18n/use-i18n';
import { size, useColors } from '@/lib/theme';
import type { Tone } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

const MIN_HOLD_MS = 600;

/**
 * Hold to record and release to finish. A short tap, a screen reader's activation or sliding the
 * finger off leaves the recording running, to be finished or cancelled with another tap.
 */
export const MicrophoneButton = ({
  voice,
  tone,
}: {
  voice: VoiceInput;
  tone: Tone;
}): ReactElement => {
  const { t } = useI18n();
  const colors = useColors();
  const pressedAtMs = useRef<number | null>(null);
  const isRecording = voice.status === 'recording';

  const handlePressIn = (): void => {
    if (voice.status !== 'idle') return;
    pressedAtMs.current = Date.now();
    voice.startRecording();
  };

  const handlePress = (): void => {
    const heldMs = pressedAtMs.current === null ? null : Date.now() - pressedAtMs.current;
    pressedAtMs.current = null;
    if (isRecording && (heldMs === null || heldMs >= MIN_HOLD_MS)) voice.finishRecording();
    if (voice.status === 'idle' && heldMs === null) voice.startRecording();
  };

  if (voice.status === 'transcribing') {
    return (
      <ActivityIndicator
        aria-label={t('voice.transcribing')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      tone={isRecording ? 'danger' : tone}
      icon={isRecording ? 'stop' : 'mic'}
      label={t(isRecording ? 'voice.finish' : 'voice.record')}
      onPressIn={handlePressIn}
      onPress={handlePress}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { width: size.touchTarget, height: size.touchTarget },
});
