import { MAX_MESSAGE_LENGTH } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import type { Conversation } from '@/lib/hooks/use-conversation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { VoiceField } from '../voice/VoiceField';

const PROMPTS = ['quick', 'light', 'sunday'] as const;
const COUNTER_THRESHOLD = 400;

export const Composer = ({
  sendMessage,
  failureMessage,
}: Pick<Conversation, 'sendMessage' | 'failureMessage'>): ReactElement => {
  const { t } = useI18n();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  // The box is emptied only once the reply has arrived, and only if nothing was typed meanwhile.
  const handleSend = (): void => {
    if (hasText)
      sendMessage(text.trim(), () => setText((current) => (current === text ? '' : current)));
  };
  const handleTranscript = (transcript: string): void =>
    setText((current) => `${current} ${transcript}`.trim().slice(0, MAX_MESSAGE_LENGTH));

  return (
    <>
      <ErrorText message={failureMessage} />
      {!hasText && (
        <ChipRow>
          {PROMPTS.map((prompt) => t(`assistant.prompts.${prompt}`)).map((label) => (
            <Button key={label} tone="quiet" label={label} onPress={() => sendMessage(label)} />
          ))}
        </ChipRow>
      )}
      <VoiceField tone={hasText ? 'tinted' : 'primary'} onTranscript={handleTranscript}>
        <TextField
          isLabelHidden
          label={t('assistant.placeholder')}
          placeholder={t('assistant.placeholder')}
          hint={
            text.length >= COUNTER_THRESHOLD ? `${text.length} / ${MAX_MESSAGE_LENGTH}` : undefined
          }
          maxLength={MAX_MESSAGE_LENGTH}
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
