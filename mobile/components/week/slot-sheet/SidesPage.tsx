import {
  fitsRestrictions,
  getPlate,
  MAX_EXTRA_COUNT,
  type RecipeCard,
  toPosition,
  toSideRestrictions,
} from '@calebasse/core';
import unionBy from 'lodash/unionBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { useProfile } from '@/lib/hooks/use-profile';
import { useRecipeIndex } from '@/lib/hooks/use-recipe-index';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openDishChooser } from '@/lib/navigation';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import type { SlotPageProps } from './page-props';

export const SidesPage = ({ slot, runCommand, onClose }: SlotPageProps): ReactElement | null => {
  const { t, localize } = useI18n();
  const { getCard } = useRecipeIndex();
  const restrictions = toSideRestrictions(useRestrictions().restrictions);
  const { starch_ids } = useProfile().habits;
  const plate = getPlate(slot);

  if (!plate) return null;
  const position = toPosition(slot);
  const listCards = (ids: string[]): RecipeCard[] =>
    ids.flatMap((id) => getCard(id) ?? []).filter((card) => fitsRestrictions(card, restrictions));
  const { starch_part, pairing_ids } = plate.card;
  const starches = starch_part
    ? listCards([starch_part.side_id, ...starch_part.alternative_ids])
    : [];
  const starch = starches.find(({ id }) => id === (plate.starch?.id ?? starch_part?.side_id));

  const handleSearch = (): void => {
    onClose();
    openDishChooser(slot, 'extra');
  };

  return (
    <>
      {starches.length > 1 && (
        <View role="radiogroup" aria-label={t('week.sides.starch')} style={layout.wrap}>
          {starches.map(({ id, title }) => (
            <Chip
              key={id}
              role="radio"
              label={localize(title)}
              isSelected={id === starch?.id}
              onPress={() => runCommand({ type: 'set_starch', position, starch_id: id })}
            />
          ))}
        </View>
      )}
      {starch && starches.length > 1 && (
        <RowGroup>
          <CheckRow
            label={t('week.sides.always', { title: localize(starch.title) })}
            detail={t('week.sides.alwaysHint')}
            isChecked={starch_ids.includes(starch.id)}
            onChange={(is_habit) =>
              runCommand(
                is_habit
                  ? { type: 'set_starch', position, starch_id: starch.id, is_habit }
                  : { type: 'remove_habit', starch_id: starch.id },
              )
            }
          />
        </RowGroup>
      )}
      <Text variant="label">{t('week.sides.extras')}</Text>
      <RowGroup>
        {unionBy(listCards(pairing_ids), plate.extras, 'id').map(({ id, title }) => (
          <CheckRow
            key={id}
            label={localize(title)}
            isChecked={plate.extras.some((extra) => extra.id === id)}
            onChange={(is_served) =>
              runCommand({ type: 'set_extra', position, recipe_id: id, is_served })
            }
          />
        ))}
        {plate.extras.length < MAX_EXTRA_COUNT && (
          <ActionRow icon="search" label={t('week.sides.search')} onPress={handleSearch} />
        )}
      </RowGroup>
    </>
  );
};
