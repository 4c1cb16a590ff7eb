import type { Dictionary } from '@calebasse/core';
import { type CheckFailure, deriveDietTags } from '@calebasse/core/catalogue';
import type { DraftField } from '@calebasse/core/editor';
import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecipeForm } from '@/lib/editor/use-recipe-form';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { DraftPicture } from '../../recipe-form/DraftPicture';
import { Card, useCardStyles } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout-styles';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { StatusTag } from '../StatusTag';

interface StatusPanelProps {
  form: RecipeForm;
  failures: CheckFailure[];
  dictionary: Dictionary;
}

const CheckSummary = ({ failures }: Pick<StatusPanelProps, 'failures'>): ReactElement => {
  const t = useEditorText();
  const hasFailures = failures.length > 0;
  const color = hasFailures ? 'danger' : 'leaf';
  const fieldCounts = Object.entries(countBy(failures, ({ field }) => field.split('.')[0])).map(
    ([field, count]) =>
      `${t(`fields.${field as DraftField}`)}${count > 1 ? `\u00a0×${count}` : ''}`,
  );
  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <Icon name={hasFailures ? 'alert-circle-outline' : 'checkmark-circle'} color={color} />
        <Text variant="strong" color={color} style={layout.fill}>
          {hasFailures ? t('list.failureCount', { count: failures.length }) : t('checks.passed')}
        </Text>
      </View>
      {hasFailures && (
        <Text variant="caption" color="muted">
          {fieldCounts.join(' · ')}
        </Text>
      )}
    </View>
  );
};

const DietTags = ({ form, dictionary }: Omit<StatusPanelProps, 'failures'>): ReactElement => {
  const i18n = useI18n();
  const t = useEditorText();
  const { ingredients } = form.draft;
  const knownKeys = ingredients.flatMap(({ key }) =>
    key && dictionary.ingredientsByKey.has(key) ? key : [],
  );
  const tags = deriveDietTags(knownKeys, dictionary);
  const isPartial = knownKeys.length < ingredients.length;
  return (
    <View testID="diet-tags" style={layout.tightStack}>
      <View style={[layout.wrap, layout.tightStack]}>
        <Text variant="label">{i18n.t('recipe.contains')}</Text>
        {tags.map((tag) => (
          <Tag key={tag} label={i18n.t(`diet.tags.${tag}`)} />
        ))}
      </View>
      {(isPartial || tags.length === 0) && (
        <Text variant="caption" color="muted">
          {t(isPartial ? 'form.partialTags' : 'form.noTags')}
        </Text>
      )}
    </View>
  );
};

/** What is derived from the form: its status, its checks and its diet tags. */
export const StatusPanel = ({ form, failures, dictionary }: StatusPanelProps): ReactElement => {
  const { locale } = useI18n();
  const t = useEditorText();
  const isDesktop = useIsDesktop();
  const { padded } = useCardStyles();
  const { verified_at, verified_by: email } = form.record ?? {};
  const date = verified_at
    ? new Date(verified_at).toLocaleString(locale, { dateStyle: 'medium', timeStyle: 'short' })
    : null;
  return (
    <Card>
      {isDesktop && <DraftPicture draft={form.draft} detail="full" style={styles.picture} />}
      <View style={padded}>
        <View style={layout.wrap}>
          <StatusTag status={form.base.status} />
        </View>
        {date !== null && (
          <Text variant="caption" color="muted">
            {email ? t('form.verifiedBy', { email, date }) : t('form.verifiedOn', { date })}
          </Text>
        )}
        <CheckSummary failures={failures} />
        <DietTags form={form} dictionary={dictionary} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ picture: { width: '100%', aspectRatio: 3 / 2 } });
