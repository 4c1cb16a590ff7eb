import { type Catalogue, COUNTRY_NAMES, type RecipeCard } from '@calebasse/core';
import type { RecipeDraft } from '@calebasse/core/editor';
import { type ReactElement, useState } from 'react';
import { useRecipeSearch } from '@/lib/hooks/use-recipe-search';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ChoiceChips, type ChoiceFieldProps, type ChoiceSheetProps } from './ChoiceChips';
import { ChoiceSheet } from './ChoiceSheet';

const MAX_CHOICE_COUNT = 20;

interface RecipeLinksFieldProps extends ChoiceFieldProps {
  draft: Pick<RecipeDraft, 'id' | 'country'>;
  catalogue: Catalogue;
  canLink: (card: RecipeCard) => boolean;
}

/** Before anything is typed, it offers the recipes of the draft's country. */
const RecipeSheet = ({
  draft,
  catalogue,
  canLink,
  values,
  ...sheetProps
}: RecipeLinksFieldProps & ChoiceSheetProps): ReactElement => {
  const { localize } = useI18n();
  const search = useRecipeSearch(catalogue);
  const [query, setQuery] = useState('');
  const cards = query.trim()
    ? search?.findCards(query)
    : catalogue.cards.filter(({ country }) => country === draft.country);
  const choices = cards
    ?.filter((card) => card.id !== draft.id && !values.includes(card.id) && canLink(card))
    .slice(0, MAX_CHOICE_COUNT)
    .map(({ id, title, country }) => ({
      value: id,
      label: localize(title),
      detail: localize(COUNTRY_NAMES[country]),
    }));
  return (
    <ChoiceSheet {...sheetProps} choices={choices ?? null} search={{ query, onChange: setQuery }} />
  );
};

export const RecipeLinksField = (props: RecipeLinksFieldProps): ReactElement => {
  const { localize } = useI18n();
  const getTitle = (id: string): string => {
    const card = props.catalogue.cardsById.get(id);
    return card ? localize(card.title) : id;
  };
  return (
    <ChoiceChips
      {...props}
      getLabel={getTitle}
      renderSheet={(sheetProps) => <RecipeSheet {...props} {...sheetProps} />}
    />
  );
};
