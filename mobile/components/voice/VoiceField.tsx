import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useVoiceInput } from '@/lib/hooks/use-voice-input';
import type { Tone } from '../ui/Button';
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
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        {voice.status === 'recording' ? <RecordingBar voice={voice} /> : children}
      </View>
      <MicrophoneButton voice={voice} tone={tone} />
      {voice.status === 'denied' && <MicrophoneDeniedSheet onClose={voice.dismissDenial} />}
    </View>
  );
};
