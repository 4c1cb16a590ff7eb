import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useHiddenRecipes } from '@/lib/hooks/use-hidden-recipes';
import { useI18n } from '@/lib/i18n/use-i18n';
import { RemovableChip } from '../ui/Chip';
import { layout } from '../ui/layout-styles';
import { Section } from '../ui/Section';

export const HiddenRecipesSection = (): ReactElement | null => {
  const { t, localize } = useI18n();
  const { hiddenIds, toggleHidden } = useHiddenRecipes();
  const cardsById = useCatalogue().data?.cardsById;
  const cards = hiddenIds.flatMap((id) => cardsById?.get(id) ?? []);

  if (cards.length === 0) return null;
  return (
    <Section title={t('profile.hiddenRecipes')}>
      <View style={layout.wrap}>
        {cards.map(({ id, title }) => (
          <RemovableChip key={id} label={localize(title)} onRemove={() => toggleHidden(id)} />
        ))}
      </View>
    </Section>
  );
};
