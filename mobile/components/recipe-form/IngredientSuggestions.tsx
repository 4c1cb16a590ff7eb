import type { Dictionary } from '@calebasse/core';
import { suggestIngredients } from '@calebasse/core/ingredient-lines';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { capitalize } from '@/lib/i18n/format';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';

interface IngredientSuggestionsProps {
  text: string;
  dictionary: Dictionary;
  onSelect: (key: string) => void;
  onCreateEntry?: () => void;
}

export const IngredientSuggestions = ({
  text,
  dictionary,
  onSelect,
  onCreateEntry,
}: IngredientSuggestionsProps): ReactElement | null => {
  const { localize } = useI18n();
  const t = useFormText();
  const suggestions = useMemo(() => suggestIngredients(text, dictionary), [text, dictionary]);

  if (suggestions.length === 0 && !onCreateEntry) return null;
  return (
    <View role="group" aria-label={t('lines.suggestions')} style={layout.wrap}>
      {suggestions.map(({ key, name }) => (
        <Button
          key={key}
          tone="quiet"
          label={capitalize(localize(name))}
          onPress={() => onSelect(key)}
        />
      ))}
      {onCreateEntry && (
        <Button tone="link" label={t('lines.createEntry')} onPress={onCreateEntry} />
      )}
    </View>
  );
};
