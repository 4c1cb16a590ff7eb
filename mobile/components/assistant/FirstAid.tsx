import {
  EMERGENCY_KINDS,
  type EmergencyKind,
  FIRST_AID,
  findEmergencyNumber,
  formatCallAdvice,
  formatFirstAid,
} from '@calebasse/core/assistant/first-aid';
import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSharedProfile } from '@/lib/hooks/use-household';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const CallButton = ({ kind }: { kind: EmergencyKind }): ReactElement | null => {
  const { t } = useI18n();
  const number = findEmergencyNumber(kind, useSharedProfile().shopping_country);
  if (!number) return null;
  return (
    <Button
      tone="danger"
      icon="call-outline"
      label={t('assistant.call', { number })}
      onPress={() => openURL(`tel:${number}`).catch(showErrorToast)}
    />
  );
};

interface FirstAidSheetProps {
  /** `general` opens on the list of emergencies. */
  initialKind: EmergencyKind;
  onClose: () => void;
}

export const FirstAidSheet = ({ initialKind, onClose }: FirstAidSheetProps): ReactElement => {
  const { t, locale } = useI18n();
  const { shopping_country } = useSharedProfile();
  const [kind, setKind] = useState(initialKind);
  return (
    <Sheet title={t('assistant.firstAid')} footer={<CallButton kind={kind} />} onClose={onClose}>
      <Text variant="strong" color="danger">
        {formatCallAdvice(kind, shopping_country, locale)}
      </Text>
      {kind === 'general' && (
        <View style={layout.wrap}>
          {EMERGENCY_KINDS.filter((other) => other !== kind).map((other) => (
            <Button
              key={other}
              tone="secondary"
              label={FIRST_AID[other].title[locale]}
              onPress={() => setKind(other)}
              style={layout.grow}
            />
          ))}
        </View>
      )}
      <Text variant="strong">{FIRST_AID[kind].title[locale]}</Text>
      <Text>{formatFirstAid(kind, locale)}</Text>
      {kind !== 'general' && (
        <Button
          tone="quiet"
          label={t('assistant.otherFirstAid')}
          onPress={() => setKind('general')}
        />
      )}
    </Sheet>
  );
};

interface FirstAidButtonsProps {
  kindName: string;
  /** True when the steps are already on screen. */
  isGiven?: boolean;
}

export const FirstAidButtons = ({ kindName, isGiven }: FirstAidButtonsProps): ReactElement => {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const kind = EMERGENCY_KINDS.find((known) => known === kindName) ?? 'general';
  return (
    <View style={layout.wrap}>
      {isGiven && <CallButton kind={kind} />}
      <Button
        tone="secondary"
        icon="medkit-outline"
        label={t(isGiven ? 'assistant.otherFirstAid' : 'assistant.offerFirstAid')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FirstAidSheet initialKind={isGiven ? 'general' : kind} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
};
