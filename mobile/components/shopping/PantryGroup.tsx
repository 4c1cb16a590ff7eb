import { type ReactElement, useState } from 'react';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import type { ShownItem } from '@/lib/hooks/use-market-list';
import { useProfile, useUpdateProfile } from '@/lib/hooks/use-profile';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showErrorToast } from '@/lib/toast';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { type ItemHandlers, ItemRow } from './ItemRow';

/** What is always at home, folded away. Until there is any, it offers the usual staples. */
export const PantryGroup = ({
  items,
  ...handlers
}: ItemHandlers & { items: ShownItem[] }): ReactElement | null => {
  const { t } = useI18n();
  const { pantry_keys } = useProfile();
  const dictionary = useCatalogue().data?.dictionary;
  const { mutate: updateProfile, isPending } = useUpdateProfile();
  const [isExpanded, setIsExpanded] = useState(false);

  if (pantry_keys.length === 0 && dictionary) {
    const handleFoldStaples = (): void => {
      const stapleKeys = dictionary.ingredients
        .filter(({ staple }) => staple)
        .map(({ key }) => key);
      updateProfile({ pantry_keys: stapleKeys }, { onError: showErrorToast });
    };
    return (
      <RowGroup>
        <ActionRow
          icon="home-outline"
          label={t('shopping.foldStaples')}
          detail={t('shopping.foldStaplesHint')}
          isBusy={isPending}
          onPress={handleFoldStaples}
        />
      </RowGroup>
    );
  }
  if (items.length === 0) return null;
  return (
    <>
      <Button
        tone="quiet"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={`${t('shopping.atHome')} (${items.length})`}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <RowGroup>
          {items.map((item) => (
            <ItemRow key={item.id} item={item} {...handlers} />
          ))}
        </RowGroup>
      )}
    </>
  );
};
