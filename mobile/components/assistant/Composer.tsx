import { MAX_MESSAGE_LENGTH } from '@calebasse/core';
import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Conversation } from '@/lib/hooks/assistant/use-conversation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { VoiceField } from '../voice/VoiceField';
import { FirstAidButtons } from './FirstAid';

/** On the narrowest phone. */
const CHARACTERS_PER_LINE = 18;
const MAX_LINE_COUNT = 5;
const COUNTER_THRESHOLD = 400;

export const Composer = ({
  conversation: { sendMessage, failureMessage, unansweredEmergency },
}: {
  conversation: Conversation;
}): ReactElement => {
  const { t } = useI18n();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  // The box is emptied only once the reply has arrived, and only if nothing was typed meanwhile.
  const handleSend = (): void => {
    if (!hasText) return;
    Keyboard.dismiss();
    sendMessage(text.trim(), {
      onAnswered: () => setText((current) => (current === text ? '' : current)),
    });
  };
  const handleTranscript = (transcript: string): void =>
    setText((current) => `${current} ${transcript}`.trim().slice(0, MAX_MESSAGE_LENGTH));

  return (
    <>
      <ErrorText message={failureMessage} />
      {unansweredEmergency && <FirstAidButtons kindName={unansweredEmergency} />}
      <VoiceField tone={hasText ? 'tinted' : 'primary'} onTranscript={handleTranscript}>
        <TextField
          isLabelHidden
          label={t('assistant.placeholder')}
          placeholder={t('assistant.placeholder')}
          hint={
            text.length >= COUNTER_THRESHOLD ? `${text.length} / ${MAX_MESSAGE_LENGTH}` : undefined
          }
          maxLength={MAX_MESSAGE_LENGTH}
          multiline
          numberOfLines={clamp(Math.ceil(text.length / CHARACTERS_PER_LINE), 1, MAX_LINE_COUNT)}
          blurOnSubmit
          enterKeyHint="send"
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleSend}
          accessory={
            hasText && (
              <IconButton
                tone="primary"
                icon="arrow-up"
                label={t('assistant.send')}
                onPress={handleSend}
              />
            )
          }
        />
      </VoiceField>
    </>
  );
};
