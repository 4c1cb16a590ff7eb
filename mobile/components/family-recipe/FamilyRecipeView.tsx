import { FAMILY_RECIPE_PREFIX } from '@calebasse/core';
import { createEmptyDraft, type RecipeDraft, toFamilyDraft } from '@calebasse/core/family-recipe';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { usePendingReason } from '@/lib/hooks/use-live-data';
import { useProfile } from '@/lib/hooks/use-profile';
import { useRecipeQueryOptions } from '@/lib/hooks/use-recipe-query';
import { useI18n } from '@/lib/i18n/use-i18n';
import { MissingRecipe } from '../recipe/MissingRecipe';
import { FamilyRecipeScreen } from './FamilyRecipeScreen';

interface FamilyRecipeViewProps {
  originId: string | undefined;
  pastesOnOpen?: boolean;
}

/** Edits `originId` if it is the user's own recipe, copies it otherwise, and starts blank without it. */
export const FamilyRecipeView = ({
  originId,
  pastesOnOpen = false,
}: FamilyRecipeViewProps): ReactElement => {
  const { locale } = useI18n();
  const { household_size, favourite_countries, recipe_revisions } = useProfile();
  const catalogue = useCatalogue();
  const { data: origin, error } = useQuery({
    ...useRecipeQueryOptions()(originId ?? ''),
    enabled: originId !== undefined,
  });
  const originPendingReason = usePendingReason(error);
  const [id] = useState(() =>
    originId && originId in recipe_revisions ? originId : FAMILY_RECIPE_PREFIX + randomUUID(),
  );

  if (!catalogue.data)
    return <MissingRecipe isUnavailable={false} pendingReason={catalogue.pendingReason} />;
  if (originId && !origin)
    return <MissingRecipe isUnavailable={origin === null} pendingReason={originPendingReason} />;

  const initialDraft: RecipeDraft = origin
    ? toFamilyDraft(origin, id, locale)
    : {
        ...createEmptyDraft(id),
        country: favourite_countries[0] ?? null,
        dish_type: 'main',
        base_servings: household_size,
      };
  return (
    <FamilyRecipeScreen
      initialDraft={initialDraft}
      dictionary={catalogue.data.dictionary}
      originId={originId}
      pastesOnOpen={pastesOnOpen}
    />
  );
};
