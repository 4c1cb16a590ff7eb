import type { Dictionary } from '@calebasse/core';
import { suggestIngredients } from '@calebasse/core/ingredient-lines';
import { type ReactElement, useState } from 'react';
import { useIngredientName } from '@/lib/editor/use-ingredient-name';
import { ChoiceChips, type ChoiceFieldProps, type ChoiceSheetProps } from './ChoiceChips';
import { ChoiceSheet } from './ChoiceSheet';

interface IngredientKeysFieldProps extends ChoiceFieldProps {
  dictionary: Dictionary;
}

const IngredientSheet = ({
  dictionary,
  values,
  ...sheetProps
}: IngredientKeysFieldProps & ChoiceSheetProps): ReactElement => {
  const getName = useIngredientName(dictionary);
  const [query, setQuery] = useState('');
  const choices = suggestIngredients(query, dictionary)
    .filter(({ key }) => !values.includes(key))
    .map(({ key }) => ({ value: key, label: getName(key) }));
  return <ChoiceSheet {...sheetProps} choices={choices} search={{ query, onChange: setQuery }} />;
};

export const IngredientKeysField = (props: IngredientKeysFieldProps): ReactElement => (
  <ChoiceChips
    {...props}
    getLabel={useIngredientName(props.dictionary)}
    renderSheet={(sheetProps) => <IngredientSheet {...props} {...sheetProps} />}
  />
);
