import { type SlotPosition, toPosition } from '@calebasse/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSharedProfile } from '@/lib/hooks/use-household';
import { useRecordView } from '@/lib/hooks/use-recipe';
import { useMealRecipe } from '@/lib/hooks/week/use-meal-recipe';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, size, spacing } from '@/lib/theme';
import { BackButton } from '../ui/BackButton';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { AddToWeekSheet } from '../week/AddToWeekSheet';
import { ApplyServingsButton } from './ApplyServingsButton';
import { FavouriteButton } from './FavouriteButton';
import { MealExtras } from './MealExtras';
import { MissingRecipe } from './MissingRecipe';
import { NutritionSection } from './NutritionSection';
import { RecipeActions } from './RecipeActions';
import { RecipeBody } from './RecipeBody';
import { ServingFacts } from './ServingFacts';
import { ServingsNote } from './ServingsNote';

interface RecipeViewProps {
  recipeId: string;
  /** The slot that the recipe was opened from. */
  position: SlotPosition | null;
}

export const RecipeView = ({ recipeId, position }: RecipeViewProps): ReactElement => {
  const styles = useStyles();
  const { t } = useI18n();
  const { data: recipe, slot, plannedServings, ...recipeState } = useMealRecipe(recipeId, position);
  const { household_size } = useSharedProfile();
  const { access, weekStart } = useWeekIdentity();
  const [chosenServings, setChosenServings] = useState<number | null>(null);
  const [isPlanning, setIsPlanning] = useState(false);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const servings = chosenServings ?? plannedServings ?? household_size;
  useRecordView(recipeId);

  if (!recipe) return <MissingRecipe {...recipeState} />;
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={layout.fill}>
        <View
          style={[
            layout.column,
            layout.spread,
            styles.controls,
            isHeroHidden && styles.opaqueControls,
          ]}
        >
          <BackButton />
          <FavouriteButton recipeId={recipeId} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setIsHeroHidden(nativeEvent.contentOffset.y > size.heroArt - size.thumbnail)
          }
        >
          <RecipeBody
            recipe={recipe}
            servings={servings}
            onServingsChange={setChosenServings}
            servingsAction={
              <>
                <ServingsNote
                  recipe={recipe}
                  servings={servings}
                  slot={chosenServings ? undefined : slot}
                />
                {slot && access === 'edit' && plannedServings === slot.servings && (
                  <ApplyServingsButton slot={slot} servings={servings} />
                )}
              </>
            }
          >
            <ServingFacts recipe={recipe} />
            {slot && <MealExtras slot={slot} />}
            <RecipeActions recipe={recipe} servings={servings} />
            <NutritionSection recipe={recipe} starchServings={slot?.servings} />
          </RecipeBody>
        </ScrollView>
      </View>
      <View style={[layout.column, layout.wrap, styles.footer]}>
        <Button
          isLarge
          tone="secondary"
          label={t('recipe.addToWeek')}
          onPress={() => setIsPlanning(true)}
          style={layout.grow}
        />
        <Button
          isLarge
          label={t('recipe.startCooking')}
          onPress={() =>
            router.push({
              pathname: '/cook/[id]',
              params: {
                id: recipeId,
                servings,
                ...(slot && { week: weekStart, ...toPosition(slot) }),
              },
            })
          }
          style={layout.grow}
        />
      </View>
      {isPlanning && (
        <AddToWeekSheet
          recipe={recipe}
          servings={chosenServings ?? undefined}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </SafeAreaView>
  );
};

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.bg },
  controls: {
    position: 'absolute',
    paddingVertical: spacing.md,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  opaqueControls: { backgroundColor: colors.bg },
  content: { paddingBottom: spacing.section },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
}));
