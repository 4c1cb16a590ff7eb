import type { LocalizedText } from '../../schemas/common';
import type { RecipeContent } from '../../schemas/recipe';

export interface FieldText {
  field: string;
  text: LocalizedText;
  for_starch?: boolean;
}

/** Every text that tells the cook what to do or use: `advance`, the lines' notes and the steps. */
export const listFieldTexts = ({ advance, ingredients, steps }: RecipeContent): FieldText[] => [
  ...(advance ? [{ field: 'advance', text: advance.text }] : []),
  ...ingredients.flatMap(({ note, for_starch }, index) =>
    note ? [{ field: `ingredients.${index}`, text: note, for_starch }] : [],
  ),
  ...steps.map((step, index) => ({ field: `steps.${index}`, ...step })),
];
