import { MAX_QUERY_LENGTH } from '@calebasse/core/search';
import type { ReactElement } from 'react';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useFormText } from '@/lib/i18n/use-form-text';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { ChoiceSheetProps } from './ChoiceChips';

interface ChoiceListProps extends ChoiceSheetProps {
  /** `null` while they are loading. */
  choices: { value: string; label: string; detail?: string }[] | null;
  search?: { query: string; onChange: (query: string) => void };
}

export const ChoiceSheet = ({
  title,
  choices,
  search,
  onSelect,
  onClose,
}: ChoiceListProps): ReactElement => {
  const t = useEditorText();
  const formText = useFormText();
  return (
    <Sheet title={title} onClose={onClose}>
      {search && (
        <TextField
          isLabelHidden
          icon="search"
          label={formText('select.search')}
          placeholder={formText('select.search')}
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          value={search.query}
          onChangeText={search.onChange}
        />
      )}
      {!choices && <Spinner />}
      {choices?.length === 0 && (
        <Text color="muted">
          {search?.query === '' ? t('choice.typeName') : formText('select.noMatch')}
        </Text>
      )}
      <RowGroup>
        {choices?.map(({ value, ...row }) => (
          <ActionRow key={value} {...row} onPress={() => onSelect(value)} />
        ))}
      </RowGroup>
    </Sheet>
  );
};
