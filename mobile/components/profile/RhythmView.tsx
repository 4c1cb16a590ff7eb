import { AVOIDABLE_TAGS, formatMinutes, type Rhythm } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '@/lib/hooks/use-household';
import { useProfile } from '@/lib/hooks/use-profile';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Chip, ChipList } from '../ui/Chip';
import { layout } from '../ui/layout-styles';
import { Section } from '../ui/Section';
import { MealGrid } from './MealGrid';
import { ProfileFormScreen } from './ProfileFormScreen';

const SWITCHES = ['mostly_favourites', 'fewer_repeats', 'short_list', 'ramadan'] as const;
const TIME_LIMITS = [null, 30, 45, 60, 90];

export const RhythmView = (): ReactElement => {
  const { t } = useI18n();
  const { isOwner } = useMembership();
  const [changes, setChanges] = useState<Partial<Rhythm>>({});
  const rhythm = { ...useProfile(), ...changes };

  const changeRhythm = (newChanges: Partial<Rhythm>): void =>
    setChanges({ ...changes, ...newChanges });

  return (
    <ProfileFormScreen
      title={t('rhythm.title')}
      hasChanges={Object.keys(changes).length > 0}
      validationMessage={null}
      commitFields={() => changes}
    >
      {!isOwner && (
        <Banner tone="notice" icon="information-circle-outline" title={t('rhythm.ownerDecides')} />
      )}
      <RowGroup>
        {SWITCHES.map((name) => (
          <CheckRow
            key={name}
            label={t(`rhythm.${name}.label`)}
            detail={t(`rhythm.${name}.detail`)}
            isChecked={rhythm[name]}
            onChange={(isChecked) => changeRhythm({ [name]: isChecked })}
          />
        ))}
      </RowGroup>
      <Section title={t('rhythm.timeLimit')}>
        <View role="radiogroup" aria-label={t('rhythm.timeLimit')} style={layout.wrap}>
          {TIME_LIMITS.map((minutes) => (
            <Chip
              key={minutes}
              role="radio"
              label={minutes ? formatMinutes(minutes) : t('rhythm.noLimit')}
              isSelected={rhythm.weekday_max_minutes === minutes}
              onPress={() => changeRhythm({ weekday_max_minutes: minutes })}
            />
          ))}
        </View>
      </Section>
      <Section title={t('rhythm.meals')}>
        <MealGrid rhythm={rhythm} onChange={(skipped_slots) => changeRhythm({ skipped_slots })} />
      </Section>
      <Section title={t('rhythm.avoid')}>
        <View style={layout.wrap}>
          <ChipList
            values={AVOIDABLE_TAGS}
            selectedValues={rhythm.avoided_tags}
            getLabel={(tag) => t(`diet.tags.${tag}`)}
            onChange={(avoided_tags) => changeRhythm({ avoided_tags })}
          />
        </View>
      </Section>
    </ProfileFormScreen>
  );
};
