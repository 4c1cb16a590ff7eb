import { formatMoney, isPlausiblePrice, parseMoney, roundEstimate } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const MAX_LENGTH = 16;
const MAX_AMOUNT = 1e7;

interface MoneyFieldProps {
  label: string;
  country: string;
  /** Shown until the cook types. */
  savedAmount?: number | null;
  /** An amount far from this one is questioned. */
  expectedAmount?: number | null;
  onSubmit: (amount: number) => void;
}

/** Takes an amount as it is typed, and asks when it has two readings or seems absurd. */
export const MoneyField = ({
  label,
  country,
  savedAmount,
  expectedAmount,
  onSubmit,
}: MoneyFieldProps): ReactElement => {
  const { t, locale } = useI18n();
  const formatPrice = (amount: number): string => formatMoney(amount, country, locale);
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? (savedAmount ? formatPrice(savedAmount) : '');
  const [doubtfulReadings, setDoubtfulReadings] = useState<number[] | null>(null);

  const acceptAmount = (amount: number): void => {
    setDoubtfulReadings(null);
    setTypedText(formatPrice(amount));
    onSubmit(amount);
  };
  const handleSubmit = (): void => {
    const readings = parseMoney(text, country).filter((amount) => amount <= MAX_AMOUNT);
    const [amount, otherAmount] = readings.filter(
      (reading) => !expectedAmount || isPlausiblePrice(reading, expectedAmount),
    );
    if (amount && !otherAmount) acceptAmount(amount);
    else setDoubtfulReadings(readings);
  };
  const handleChange = (newText: string): void => {
    setTypedText(newText);
    setDoubtfulReadings(null);
  };

  return (
    <>
      <TextField
        label={label}
        inputMode="decimal"
        selectTextOnFocus
        maxLength={MAX_LENGTH}
        value={text}
        error={doubtfulReadings?.length === 0 ? t('prices.notAnAmount') : null}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        accessory={
          <IconButton
            tone="primary"
            icon="checkmark"
            label={t('common.save')}
            onPress={handleSubmit}
          />
        }
      />
      {doubtfulReadings !== null && doubtfulReadings.length > 0 && (
        <View role="alert" style={layout.tightStack}>
          <Text>
            {doubtfulReadings.length > 1
              ? t('prices.whichAmount')
              : t('prices.unusualAmount', {
                  amount: formatPrice(roundEstimate(expectedAmount ?? 0)),
                })}
          </Text>
          {doubtfulReadings.map((amount) => (
            <Button
              key={amount}
              tone="secondary"
              label={t('prices.confirmAmount', { amount: formatPrice(amount) })}
              onPress={() => acceptAmount(amount)}
            />
          ))}
        </View>
      )}
    </>
  );
};
