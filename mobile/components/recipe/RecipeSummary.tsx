import { COUNTRY_NAMES, formatMinutes, isFamilyRecipeId, type Recipe } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { type ColorName, size } from '@/lib/theme';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout-styles';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AdvanceBanner } from './AdvanceBanner';

const Fact = ({
  icon,
  label,
  color,
}: {
  icon: IconName;
  label: string;
  color: ColorName;
}): ReactElement => (
  <View style={[layout.row, layout.tightStack]}>
    <Icon name={icon} color={color} size={size.iconSmall} />
    <Text color={color}>{label}</Text>
  </View>
);

export const RecipeSummary = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const { t, localize } = useI18n();
  const { advance, diet_tags } = recipe;
  return (
    <View style={layout.stack}>
      <View>
        <Text variant="eyebrow" color="primary">
          {localize(COUNTRY_NAMES[recipe.country])} · {t(`dishTypes.${recipe.dish_type}`)}
        </Text>
        <Text variant="title" role="heading">
          {localize(recipe.title)}
        </Text>
      </View>
      <View style={[layout.wrap, layout.stack]}>
        <Fact icon="time-outline" color="ink" label={formatMinutes(recipe.total_minutes)} />
        {recipe.status === 'verified' && (
          <Fact icon="checkmark-circle" color="leaf" label={t('recipe.verified')} />
        )}
        {isFamilyRecipeId(recipe.id) && (
          <Fact icon="home-outline" color="primary" label={t('recipe.family')} />
        )}
        {recipe.is_light && <Fact icon="leaf-outline" color="leaf" label={t('recipe.light')} />}
      </View>
      <Text color="muted">{localize(recipe.summary)}</Text>
      {diet_tags.length > 0 && (
        <View style={[layout.wrap, layout.tightStack]}>
          <Text variant="label">{t('recipe.contains')}</Text>
          {diet_tags.map((tag) => (
            <Tag key={tag} label={t(`diet.tags.${tag}`)} />
          ))}
        </View>
      )}
      <AdvanceBanner advance={advance} />
    </View>
  );
};
