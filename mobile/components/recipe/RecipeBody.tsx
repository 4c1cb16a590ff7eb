import { CATALOGUE_SOURCE, getPublicSource, type Recipe, toRecipeCard } from '@calebasse/core';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useDietConflicts } from '@/lib/hooks/use-diet-conflicts';
import { useI18n } from '@/lib/i18n/use-i18n';
import { layout } from '../ui/layout-styles';
import { Section } from '../ui/Section';
import { ServingsStepper } from '../ui/ServingsStepper';
import { Text } from '../ui/Text';
import { ConflictBanner } from '../week/ConflictBanner';
import { IngredientList } from './IngredientList';
import { RecipeHero } from './RecipeHero';
import { RecipeSummary } from './RecipeSummary';
import { StepList } from './StepList';

interface RecipeBodyProps {
  recipe: Recipe;
  servings: number;
  onServingsChange: (servings: number) => void;
  /** Shown under the servings stepper. */
  servingsAction?: ReactNode;
  /** Further sections, after the steps. */
  children?: ReactNode;
}

/** A recipe as a cook reads it, without the screen around it. */
export const RecipeBody = ({
  recipe,
  servings,
  onServingsChange,
  servingsAction,
  children,
}: RecipeBodyProps): ReactElement => {
  const { t } = useI18n();
  const findConflicts = useDietConflicts();
  const conflicts = useMemo(() => findConflicts(toRecipeCard(recipe)), [findConflicts, recipe]);
  const source = getPublicSource(recipe.source);
  return (
    <>
      <RecipeHero recipe={recipe} />
      <View style={[layout.column, layout.sections]}>
        <View style={layout.stack}>
          <RecipeSummary recipe={recipe} />
          <ConflictBanner conflicts={conflicts} />
        </View>
        <Section
          title={t('recipe.ingredients')}
          accessory={<ServingsStepper value={servings} onChange={onServingsChange} />}
        >
          {servingsAction}
          <IngredientList recipe={recipe} servings={servings} />
        </Section>
        <Section title={t('recipe.steps')}>
          <StepList steps={recipe.steps} />
        </Section>
        {children}
        {source ? (
          <Text variant="caption" color="muted">
            {source === CATALOGUE_SOURCE
              ? t('recipe.modelWritten')
              : t('recipe.source', { source })}
          </Text>
        ) : null}
      </View>
    </>
  );
};
