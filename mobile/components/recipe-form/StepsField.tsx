import type { RecipeContent } from '@calebasse/core';
import { RECIPE_LIMITS } from '@calebasse/core/ingredient-lines';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { useFormText } from '@/lib/i18n/use-form-text';
import { spacing } from '@/lib/theme';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { layout } from '../ui/layout-styles';
import type { LocalizedFieldProps } from './field-props';
import { LocalizedTextField } from './LocalizedTextField';
import { RowControls } from './RowControls';
import { useEditableRows } from './use-editable-rows';

export const StepsField = ({
  value,
  onChange,
  locales,
  errors,
}: LocalizedFieldProps<RecipeContent['steps']>): ReactElement => {
  const t = useFormText();
  const isDesktop = useIsDesktop();
  const rows = useEditableRows(value, onChange, RECIPE_LIMITS.stepCount);
  return (
    <View style={layout.stack}>
      <ErrorText message={errors.steps} />
      {rows.map((row) => {
        const name = t('steps.name', { number: row.index + 1 });
        const path = `steps.${row.index}`;
        return (
          <View key={row.key} style={isDesktop && styles.desktopRow}>
            <View style={[layout.tightStack, isDesktop && layout.fill]}>
              <LocalizedTextField
                isMultiline
                label={name}
                path={path}
                value={row.item.text}
                onChange={(text) => row.update({ ...row.item, text })}
                locales={locales}
                errors={errors}
              />
              <ErrorText message={errors[path]} />
            </View>
            <RowControls name={name} row={row} isBesideLabels={isDesktop} />
          </View>
        );
      })}
      <Button
        tone="tinted"
        icon="add"
        label={t('steps.add')}
        isDisabled={value.length >= RECIPE_LIMITS.stepCount}
        onPress={() => onChange([...value, { text: { fr: '', en: '' } }])}
        style={styles.addButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  desktopRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  addButton: { alignSelf: 'flex-start' },
});
