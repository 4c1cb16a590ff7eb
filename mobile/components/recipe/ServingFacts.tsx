import { fitsRestrictions, type Recipe, toSideRestrictions } from '@calebasse/core';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { useRecipeIndex } from '@/lib/hooks/use-recipe-index';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openCard } from '@/lib/navigation';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const MAX_SIDE_COUNT = 4;

/** How long a dish keeps, and the other starches and sides that suit the household's diet. */
export const ServingFacts = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const { t, localize } = useI18n();
  const { getCard } = useRecipeIndex();
  const sideRestrictions = toSideRestrictions(useRestrictions().restrictions);
  const { keeps_days, freezes, starch_part, pairing_ids } = recipe;
  const storage = [
    keeps_days > 0 && t('recipe.keeps', { count: keeps_days }),
    freezes && t('recipe.freezes'),
  ]
    .filter(Boolean)
    .join(' ');
  const sides = uniq([...(starch_part?.alternative_ids ?? []), ...pairing_ids])
    .flatMap((id) => getCard(id) ?? [])
    .filter((card) => fitsRestrictions(card, sideRestrictions))
    .slice(0, MAX_SIDE_COUNT);

  return (
    <>
      {storage ? <Text color="muted">{storage}</Text> : null}
      {sides.length > 0 && (
        <Section title={t('recipe.pairings')}>
          <View style={layout.wrap}>
            {sides.map((card) => (
              <Button
                key={card.id}
                tone="tinted"
                label={localize(card.title)}
                onPress={() => openCard(card)}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
};
