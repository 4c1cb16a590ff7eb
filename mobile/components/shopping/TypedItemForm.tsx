import { removeTypedItem, type ShoppingItem, typeItems } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useChangeList } from '@/lib/hooks/shopping/use-change-list';
import { useListRecord } from '@/lib/hooks/shopping/use-shopping-list';
import { useTypedItemsError } from '@/lib/hooks/shopping/use-typed-items-error';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { TextField } from '../ui/TextField';

export const TypedItemForm = ({
  item,
  onDone,
}: {
  item: ShoppingItem;
  onDone: () => void;
}): ReactElement => {
  const { t } = useI18n();
  const { dictionary } = useRestrictions();
  const { weekStart } = useWeekIdentity();
  const householdRecord = useListRecord(null);
  const changeList = useChangeList();
  const [text, setText] = useState(item.name.fr);
  const error = useTypedItemsError(text);

  const replaceItem = (newText: string): void => {
    const firstWeekStart = householdRecord.typedItemsById.get(item.id)?.week_start ?? weekStart;
    if (newText !== item.name.fr)
      changeList([
        removeTypedItem(item, weekStart),
        ...typeItems(newText, firstWeekStart, dictionary, householdRecord),
      ]);
    onDone();
  };

  return (
    <>
      <TextField
        label={t('shopping.typedItem')}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => !error && replaceItem(text)}
      />
      <View style={layout.wrap}>
        <Button
          label={t('common.save')}
          isDisabled={error !== null}
          onPress={() => replaceItem(text)}
          style={layout.grow}
        />
        <Button
          tone="quiet"
          icon="trash-outline"
          label={t('shopping.removeItem')}
          onPress={() => replaceItem('')}
          style={layout.grow}
        />
      </View>
    </>
  );
};
