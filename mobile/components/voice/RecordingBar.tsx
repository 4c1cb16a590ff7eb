import { MAX_RECORDING_SECONDS } from '@calebasse/core';
import { useAudioRecorderState } from 'expo-audio';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VoiceInput } from '@/lib/hooks/assistant/use-voice-input';
import { formatClock } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const REFRESH_INTERVAL_MS = 100;
/** Metering is in dB below full scale; anything this far down counts as silence. */
const LEVEL_RANGE_DB = 60;

export const RecordingBar = ({ voice }: { voice: VoiceInput }): ReactElement => {
  const styles = useStyles();
  const { t } = useI18n();
  const { durationMillis, metering = -LEVEL_RANGE_DB } = useAudioRecorderState(
    voice.recorder,
    REFRESH_INTERVAL_MS,
  );
  return (
    <View style={[layout.row, styles.bar]}>
      <IconButton icon="trash-outline" label={t('voice.cancel')} onPress={voice.cancelRecording} />
      <View style={layout.fill}>
        <ProgressBar
          label={t('voice.level')}
          value={Math.round(Math.max(0, metering + LEVEL_RANGE_DB))}
          total={LEVEL_RANGE_DB}
        />
      </View>
      <Text variant="label" color="primary">
        {formatClock(Math.floor(durationMillis / 1000))} / {formatClock(MAX_RECORDING_SECONDS)}
      </Text>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: size.field + size.ring,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.primarySoft,
  },
}));
