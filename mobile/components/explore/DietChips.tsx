import { DIET_FLAGS, type DietFlag } from '@calebasse/core';
import { memo, type ReactElement } from 'react';
import { useProfile } from '@/lib/hooks/use-profile';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ChipList } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface DietChipsProps {
  flags: DietFlag[];
  onChange: (flags: DietFlag[]) => void;
}

export const DietChips = memo(({ flags, onChange }: DietChipsProps): ReactElement => {
  const { t } = useI18n();
  // The profile's flags start selected, so they come first, where they can be seen.
  const orderedFlags = [...new Set([...useProfile().diet_flags, ...DIET_FLAGS])];
  return (
    <ChipRow>
      <ChipList
        values={orderedFlags}
        selectedValues={flags}
        getLabel={(flag) => t(`diet.flags.${flag}`)}
        onChange={onChange}
      />
    </ChipRow>
  );
});
