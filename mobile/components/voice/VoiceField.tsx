import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useVoiceInput } from '@/lib/hooks/assistant/use-voice-input';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Tone } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { MicrophoneButton } from './MicrophoneButton';
import { MicrophoneDeniedSheet } from './MicrophoneDeniedSheet';
import { RecordingBar } from './RecordingBar';

interface VoiceFieldProps {
  onTranscript: (text: string) => void;
  tone: Tone;
  /** The text field, which the recording bar replaces while the microphone is on. */
  children: ReactNode;
}

export const VoiceField = ({ onTranscript, tone, children }: VoiceFieldProps): ReactElement => {
  const voice = useVoiceInput(onTranscript);
  const { t } = useI18n();
  return (
    <View style={layout.tightStack}>
      {voice.failure && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <ErrorText message={voice.failure.message} />
          </View>
          <IconButton
            icon="refresh"
            tone="tinted"
            label={t('voice.resend')}
            onPress={voice.failure.retry}
          />
          <IconButton
            icon="trash-outline"
            tone="plain"
            label={t('voice.discard')}
            onPress={voice.failure.discard}
          />
        </View>
      )}
      <View style={layout.row}>
        <View style={layout.fill}>
          {voice.status === 'recording' ? <RecordingBar voice={voice} /> : children}
        </View>
        <MicrophoneButton voice={voice} tone={tone} />
        {voice.status === 'denied' && <MicrophoneDeniedSheet onClose={voice.dismissDenial} />}
      </View>
    </View>
  );
};
