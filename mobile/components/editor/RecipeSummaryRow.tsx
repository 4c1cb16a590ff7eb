import { COUNTRY_NAMES } from '@calebasse/core';
import type { RecipeSummary } from '@calebasse/core/editor';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { radius, size, spacing } from '@/lib/theme';
import { DraftPicture } from '../recipe-form/DraftPicture';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StatusTag } from './StatusTag';

interface RecipeSummaryRowProps {
  recipe: RecipeSummary;
  onPress?: () => void;
  /** Further lines, under the title. */
  children?: ReactNode;
}

export const RecipeSummaryRow = ({
  recipe,
  onPress,
  children,
}: RecipeSummaryRowProps): ReactElement => {
  const i18n = useI18n();
  const t = useEditorText();
  const isDesktop = useIsDesktop();
  const { title, country, dish_type, failure_count } = recipe;
  const details = [
    country ? i18n.localize(COUNTRY_NAMES[country]) : t('list.noCountry'),
    dish_type && i18n.t(`dishTypes.${dish_type}`),
  ];
  const content = (
    <>
      <DraftPicture draft={recipe} detail="thumb" style={styles.picture} />
      <View style={[layout.fill, isDesktop ? layout.row : styles.phoneTexts]}>
        <View style={isDesktop && layout.fill}>
          <Text variant="smallDish">{i18n.localize(title) || t('list.create')}</Text>
          <Text variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {children}
        </View>
        {isDesktop && (
          <Text color="muted" style={styles.translation}>
            {title.fr && title.en && title[i18n.locale === 'fr' ? 'en' : 'fr']}
          </Text>
        )}
        <View style={[layout.wrap, isDesktop && styles.desktopStatus]}>
          <StatusTag status={recipe.status} />
          {failure_count > 0 && (
            <Text variant="caption" color="danger">
              {t('list.failureCount', { count: failure_count })}
            </Text>
          )}
        </View>
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  picture: { width: size.largeButton, height: size.largeButton, borderRadius: radius.thumbnail },
  phoneTexts: { gap: spacing.xxs },
  translation: { width: '30%' },
  desktopStatus: { width: '30%', flexDirection: 'row-reverse', gap: spacing.xxl },
});
