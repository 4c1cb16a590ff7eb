import { MAX_TIMER_SECONDS } from '@calebasse/core';
import mapValues from 'lodash/mapValues';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatDuration, splitSeconds } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { layout } from '../ui/layout-styles';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface DurationSheetProps {
  initialSeconds: number;
  onStart: (seconds: number) => void;
  onClose: () => void;
}

const FIELDS = ['hours', 'minutes', 'seconds'] as const;

export const DurationSheet = ({
  initialSeconds,
  onStart,
  onClose,
}: DurationSheetProps): ReactElement => {
  const { t } = useI18n();
  const [texts, setTexts] = useState(() =>
    mapValues(splitSeconds(initialSeconds), (value) => String(value || '')),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const seconds = FIELDS.reduce((total, field) => total * 60 + Number(texts[field]), 0);
  const isValid =
    FIELDS.every((field) => /^\d*$/.test(texts[field].trim())) &&
    seconds > 0 &&
    seconds <= MAX_TIMER_SECONDS;

  const handleSubmit = (): void => (isValid ? onStart(seconds) : setIsSubmitted(true));

  return (
    <Sheet
      title={t('cook.timer')}
      onClose={onClose}
      footer={<Button isLarge icon="play" label={t('cook.startTimer')} onPress={handleSubmit} />}
    >
      <View style={layout.row}>
        {FIELDS.map((field) => (
          <View key={field} style={layout.fill}>
            <TextField
              selectTextOnFocus
              autoFocus={field === 'minutes'}
              label={t(`cook.fields.${field}`)}
              placeholder="0"
              inputMode="numeric"
              maxLength={3}
              value={texts[field]}
              onChangeText={(text) => setTexts({ ...texts, [field]: text })}
              onSubmitEditing={handleSubmit}
            />
          </View>
        ))}
      </View>
      <ErrorText
        message={
          isSubmitted && !isValid
            ? t('cook.invalidDuration', { max: formatDuration(MAX_TIMER_SECONDS) })
            : null
        }
      />
    </Sheet>
  );
};
