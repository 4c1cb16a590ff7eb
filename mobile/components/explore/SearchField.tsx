import { MAX_QUERY_LENGTH } from '@calebasse/core/search';
import type { ReactElement } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { VoiceField } from '../voice/VoiceField';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export const SearchField = ({ query, onChange }: SearchFieldProps): ReactElement => {
  const { t } = useI18n();
  return (
    <VoiceField tone="tinted" onTranscript={(text) => onChange(text.slice(0, MAX_QUERY_LENGTH))}>
      <TextField
        isLabelHidden
        icon="search"
        label={t('explore.search')}
        placeholder={t('explore.search')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={onChange}
        accessory={
          query !== '' && (
            <IconButton
              tone="plain"
              icon="close"
              label={t('explore.clearSearch')}
              onPress={() => onChange('')}
            />
          )
        }
      />
    </VoiceField>
  );
};
