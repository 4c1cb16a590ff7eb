import type { BulkAction, RecipeSummary } from '@calebasse/core/editor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBulkAction } from '@/lib/editor/use-bulk-action';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const MAX_NAMED_COUNT = 20;

const OUTCOMES = [
  { outcome: 'changed', color: 'leaf' },
  { outcome: 'unchanged', color: 'muted' },
  { outcome: 'failed', color: 'danger' },
  { outcome: 'duplicate', color: 'danger' },
  { outcome: 'conflict', color: 'danger' },
] as const;

interface BulkActionSheetProps {
  action: BulkAction;
  recipes: RecipeSummary[];
  /** `hasStarted` is true when some recipes may have changed. */
  onClose: (hasStarted: boolean) => void;
}

export const BulkActionSheet = ({
  action,
  recipes,
  onClose,
}: BulkActionSheetProps): ReactElement => {
  const i18n = useI18n();
  const t = useEditorText();
  const { mutation, outcomes } = useBulkAction(action, recipes);
  const results = Object.values(outcomes);
  const progress = t('bulk.progress', { done: results.length, total: recipes.length });
  const title = t('bulk.title', {
    action: t(`actions.${action}`),
    recipes: t('list.recipeCount', { count: recipes.length }),
  });

  const handleClose = (): void => onClose(!mutation.isIdle);

  return (
    <Sheet title={title} onClose={handleClose}>
      <Text color="muted" aria-live="polite">
        {mutation.isIdle ? t(`bulk.hints.${action}`) : progress}
      </Text>
      {!mutation.isIdle && (
        <ProgressBar label={progress} value={results.length} total={recipes.length} />
      )}
      {OUTCOMES.filter(({ outcome }) => results.includes(outcome)).map(({ outcome, color }) => {
        const titles = recipes
          .filter(({ id }) => outcomes[id] === outcome)
          .map(({ title }) => i18n.localize(title));
        return (
          <View key={outcome}>
            <Text variant="strong" color={color}>
              {t(`bulk.outcomes.${outcome}`, { total: titles.length })}
            </Text>
            {color === 'danger' && (
              <Text variant="caption">
                {titles.slice(0, MAX_NAMED_COUNT).join(' · ')}
                {titles.length > MAX_NAMED_COUNT && '…'}
              </Text>
            )}
          </View>
        );
      })}
      <ErrorText message={mutation.error && getErrorMessage(mutation.error)} />
      {mutation.isSuccess ? (
        <Button isLarge label={i18n.t('common.continue')} onPress={handleClose} />
      ) : (
        <Button
          isLarge
          tone={action === 'retire' || action === 'delete' ? 'danger' : 'primary'}
          label={mutation.isError ? i18n.t('common.retry') : title}
          isBusy={mutation.isPending}
          onPress={mutation.mutate}
        />
      )}
    </Sheet>
  );
};
