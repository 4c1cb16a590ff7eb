import { DIET_FLAGS, type Dislike, resolveDislike, toMatchKey } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AnswersForm } from '@/lib/hooks/use-answers-form';
import { useDictionary } from '@/lib/hooks/use-catalogue';
import { type I18n, useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { Chip, ChipList, RemovableChip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

/** Shows what the text was understood as: "kandia = gombo · 2 ingrédients". */
const formatDislike = (
  typedText: string,
  dislike: Dislike | undefined,
  { t, localize }: I18n,
): string => {
  if (!dislike) return typedText;
  const count = dislike.ingredientKeys.length;
  if (count === 0) return t('answers.dislikeUnknown', { text: typedText });
  const name = dislike.label ? localize(dislike.label) : typedText;
  // Left-to-right marks keep Arabic text from reordering the rest of the label.
  const markedText = RIGHT_TO_LEFT_PATTERN.test(typedText) ? `\u200e${typedText}\u200e` : typedText;
  const text = toMatchKey(name) === toMatchKey(typedText) ? markedText : `${markedText} = ${name}`;
  return t('answers.dislikeWords', { text, count });
};

export const DietFields = ({ form }: { form: AnswersForm }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const dictionary = useDictionary();
  const { diet_flags, disliked, chilli_aside } = form.answers;
  const dislikes = disliked.map((text) => ({
    text,
    dislike: dictionary ? resolveDislike(text, dictionary) : undefined,
  }));
  const hasUnknownDislike = dislikes.some(({ dislike }) => dislike?.ingredientKeys.length === 0);

  return (
    <View style={layout.sections}>
      <View style={layout.stack}>
        <View style={layout.wrap}>
          <ChipList
            values={DIET_FLAGS}
            selectedValues={diet_flags}
            getLabel={(flag) => t(`diet.flags.${flag}`)}
            onChange={(flags) => form.changeAnswers({ diet_flags: flags })}
          />
          <Chip
            label={t('answers.chilliAside')}
            isSelected={chilli_aside}
            onPress={() => form.changeAnswers({ chilli_aside: !chilli_aside })}
          />
        </View>
        <Text variant="caption" color="muted">
          {t('answers.dietHint')}
        </Text>
      </View>
      <View style={layout.stack}>
        <TextField
          label={t('answers.dislikes')}
          placeholder={t('answers.dislikesPlaceholder')}
          hint={hasUnknownDislike ? t('answers.dislikeUnknownHint') : undefined}
          error={form.dislikeError}
          value={form.typedDislike}
          onChangeText={form.setTypedDislike}
          onSubmitEditing={form.commitAnswers}
          submitBehavior="submit"
          accessory={
            <IconButton
              icon="add"
              tone="tinted"
              label={t('common.add')}
              onPress={form.commitAnswers}
            />
          }
        />
        <View style={layout.wrap}>
          {dislikes.map(({ text, dislike }) => (
            <RemovableChip
              key={text}
              label={formatDislike(text, dislike, i18n)}
              onRemove={() =>
                form.changeAnswers({ disliked: disliked.filter((other) => other !== text) })
              }
            />
          ))}
        </View>
      </View>
      {form.chilliOffer && (
        <Sheet title={t('answers.chilliAside')} onClose={form.chilliOffer.decline}>
          <Text color="muted">{t('answers.chilliHint')}</Text>
          <Button isLarge label={t('answers.serveChilliAside')} onPress={form.chilliOffer.accept} />
          <Button
            tone="plain"
            label={t('answers.excludeChilli')}
            onPress={form.chilliOffer.decline}
          />
        </Sheet>
      )}
    </View>
  );
};
