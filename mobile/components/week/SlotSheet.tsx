import {
  canSupplyLeftovers,
  MAX_SLOT_TEXT_LENGTH,
  type Slot,
  type SlotChange,
} from '@calebasse/core';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSlotLabels } from '@/lib/hooks/use-slot-labels';
import { useWeek } from '@/lib/hooks/use-week';
import { useSlotMutation, useSlotSettings } from '@/lib/hooks/use-week-actions';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { capitalize, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openDishChooser } from '@/lib/navigation';
import { useIsOffline } from '@/lib/offline/connection';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { layout } from '../ui/layout-styles';
import { ServingsStepper } from '../ui/ServingsStepper';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { SlotPicker } from './SlotPicker';

type Page = 'menu' | 'text' | 'leftovers' | 'move';

const FreeTextForm = ({
  initialText,
  onSubmit,
}: {
  initialText: string;
  onSubmit: (text: string) => void;
}): ReactElement => {
  const { t } = useI18n();
  const [text, setText] = useState(initialText);
  const isEmpty = text.trim() === '';
  return (
    <>
      <TextField
        autoFocus
        label={t('week.textField')}
        placeholder={t('week.textPlaceholder')}
        maxLength={MAX_SLOT_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => !isEmpty && onSubmit(text)}
      />
      <Button
        isLarge
        label={t('common.save')}
        isDisabled={isEmpty}
        onPress={() => onSubmit(text)}
      />
    </>
  );
};

export const SlotSheet = ({ slot, onClose }: { slot: Slot; onClose: () => void }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const isOffline = useIsOffline();
  const { planId, slots } = useWeek();
  const { getSlotTitle } = useSlotLabels();
  const [{ servings }, changeSettings] = useSlotSettings(slot);
  const editSlot = useSlotMutation('editSlot');
  const [page, setPage] = useState<Page>('menu');
  // One id per sheet: a move that is sent again after a lost response must not move back.
  const [requestId] = useState(randomUUID);

  const applyChange = (change: SlotChange): void =>
    editSlot.mutate(
      {
        plan_id: planId,
        day: slot.day,
        meal: slot.meal,
        change,
        request_id: `${requestId}-${change.kind}`,
      },
      { onSuccess: ({ status }) => status === 'edited' && onClose() },
    );

  const handleChooseDish = (): void => {
    onClose();
    openDishChooser(slot);
  };

  const getFailureMessage = (): string | null => {
    if (isOffline) return t('common.offline');
    if (editSlot.error) return getErrorMessage(editSlot.error);
    return editSlot.data?.status === 'breaks_leftovers' ? t('week.breaksLeftovers') : null;
  };

  const leftoversSources = slots.filter((source) => canSupplyLeftovers(source, slot)).reverse();
  const hasContent = Boolean(slot.card ?? slot.text ?? slot.leftovers_of);

  return (
    <Sheet
      title={
        page === 'menu' ? capitalize(formatSlotName(slot, i18n)) : t(`week.pageTitles.${page}`)
      }
      onClose={onClose}
    >
      <ErrorText message={getFailureMessage()} />
      {editSlot.isPending && <Spinner />}
      {page === 'menu' && (
        <>
          <View style={layout.spread}>
            <Text variant="strong">{t('week.servings')}</Text>
            <ServingsStepper
              value={servings}
              onChange={(value) => changeSettings({ servings: value })}
            />
          </View>
          <RowGroup>
            <ActionRow icon="search" label={t('week.chooseDish')} onPress={handleChooseDish} />
            {leftoversSources.length > 0 && (
              <ActionRow
                icon="repeat"
                label={t('week.useLeftovers')}
                onPress={() => setPage('leftovers')}
              />
            )}
            <ActionRow
              icon="create-outline"
              label={t('week.writeText')}
              onPress={() => setPage('text')}
            />
            {hasContent && (
              <ActionRow
                icon="move-outline"
                label={t('week.move')}
                onPress={() => setPage('move')}
              />
            )}
            {hasContent && (
              <ActionRow
                icon="trash-outline"
                label={t('week.empty')}
                onPress={() => applyChange({ kind: 'empty' })}
              />
            )}
          </RowGroup>
        </>
      )}
      {page === 'text' && (
        <FreeTextForm
          initialText={slot.text ?? ''}
          onSubmit={(text) => applyChange({ kind: 'text', text })}
        />
      )}
      {page === 'move' && (
        <SlotPicker
          initialDay={slot.day}
          onPick={({ day, meal }) => applyChange({ kind: 'move', target: { day, meal } })}
        />
      )}
      {page === 'leftovers' && (
        <RowGroup>
          {leftoversSources.map((source) => (
            <ActionRow
              key={`${source.day} ${source.meal}`}
              label={capitalize(formatSlotName(source, i18n))}
              detail={getSlotTitle(source)}
              onPress={() =>
                applyChange({ kind: 'leftovers', source: { day: source.day, meal: source.meal } })
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
};
