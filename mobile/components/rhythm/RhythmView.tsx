import { MEALS, type Rhythm } from '@calebasse/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '@/lib/hooks/use-household';
import { useProfile } from '@/lib/hooks/use-profile';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ProfileFormScreen } from '../profile/ProfileFormScreen';
import { ActionRow } from '../ui/ActionRow';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { ChoiceChips } from '../ui/ChoiceChips';
import { layout } from '../ui/layout-styles';
import { Section } from '../ui/Section';
import { HabitsSection } from './HabitsSection';
import { AppetiteRow, AvoidedTagsRow, CookingDaysRow } from './KitchenRows';
import { MealRuleRow } from './MealRuleRow';
import { MenuStyleField } from './MenuStyleField';
import type { RhythmFieldProps } from './SettingRow';

const DISCOVERY_COUNTS = [0, 1, 2, 3, 4];

const OwnerSections = (props: RhythmFieldProps): ReactElement => {
  const { t } = useI18n();
  const { rhythm, onChange } = props;
  const renderSwitch = (name: 'fewer_repeats' | 'short_list' | 'ramadan'): ReactElement => (
    <CheckRow
      label={t(`rhythm.${name}.label`)}
      detail={t(`rhythm.${name}.detail`)}
      isChecked={rhythm[name]}
      onChange={(isChecked) => onChange({ [name]: isChecked })}
    />
  );
  return (
    <>
      <View style={layout.stack}>
        <MenuStyleField
          value={rhythm.menu_style}
          onChange={(menu_style) => onChange({ menu_style })}
        />
        {rhythm.menu_style === 'home' ? (
          <ChoiceChips
            label={t('rhythm.discoveries')}
            values={DISCOVERY_COUNTS}
            selectedValue={rhythm.discovery_count}
            getLabel={String}
            onChange={(discovery_count) => onChange({ discovery_count })}
          />
        ) : (
          <RowGroup>
            {renderSwitch('fewer_repeats')}
            {renderSwitch('short_list')}
          </RowGroup>
        )}
      </View>
      <Section title={t('rhythm.meals')}>
        <RowGroup>
          {MEALS.filter((meal) => !(rhythm.ramadan && meal === 'lunch')).map((meal) => (
            <MealRuleRow key={meal} meal={meal} {...props} />
          ))}
          {renderSwitch('ramadan')}
        </RowGroup>
      </Section>
      <Section title={t('rhythm.kitchen')}>
        <RowGroup>
          <CookingDaysRow {...props} />
          <AppetiteRow {...props} />
          <AvoidedTagsRow {...props} />
          <ActionRow
            label={t('prices.title')}
            detail={t('prices.hint')}
            onPress={() => router.push('/budget')}
          />
        </RowGroup>
      </Section>
      <HabitsSection />
    </>
  );
};

export const RhythmView = (): ReactElement => {
  const { t } = useI18n();
  const { isOwner } = useMembership();
  const [changes, setChanges] = useState<Partial<Rhythm>>({});
  const props: RhythmFieldProps = {
    rhythm: { ...useProfile(), ...changes },
    onChange: (newChanges) => setChanges({ ...changes, ...newChanges }),
  };

  return (
    <ProfileFormScreen
      title={t('rhythm.title')}
      hasChanges={Object.keys(changes).length > 0}
      validationMessage={null}
      commitFields={() => changes}
    >
      {isOwner ? (
        <OwnerSections {...props} />
      ) : (
        <>
          <Banner
            tone="notice"
            icon="information-circle-outline"
            title={t('rhythm.ownerDecides')}
          />
          <RowGroup>
            <AvoidedTagsRow {...props} />
          </RowGroup>
        </>
      )}
    </ProfileFormScreen>
  );
};
