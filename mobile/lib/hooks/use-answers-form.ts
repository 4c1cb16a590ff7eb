import {
  type Answers,
  answersSchema,
  MAX_DISLIKE_COUNT,
  MAX_DISLIKE_LENGTH,
  splitDislikes,
  toMatchKey,
} from '@calebasse/core';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useI18n } from '../i18n/use-i18n';
import { useProfile } from './use-profile';

export interface AnswersForm {
  answers: Answers;
  changeAnswers: (changes: Partial<Answers>) => void;
  hasChanges: boolean;
  typedDislike: string;
  setTypedDislike: (text: string) => void;
  dislikeError: string | null;
  /** Turns the typed text into chips and returns the answers, or `null` if the text is refused. */
  commitAnswers: () => Answers | null;
}

export const useAnswersForm = (): AnswersForm => {
  const { t } = useI18n();
  const profile = useProfile();
  const [changes, setChanges] = useState<Partial<Answers>>({});
  const [typedDislike, setTypedDislike] = useState('');
  const [dislikeError, setDislikeError] = useState<string | null>(null);
  const answers = { ...answersSchema.parse(profile), ...changes };

  const changeAnswers = (newChanges: Partial<Answers>): void =>
    setChanges((previous) => ({ ...previous, ...newChanges }));

  const findDislikeError = (disliked: string[]): string | null => {
    if (disliked.length > MAX_DISLIKE_COUNT)
      return t('answers.tooManyDislikes', { max: MAX_DISLIKE_COUNT });
    const isTooLong = disliked.some((text) => text.length > MAX_DISLIKE_LENGTH);
    return isTooLong ? t('answers.dislikeTooLong', { max: MAX_DISLIKE_LENGTH }) : null;
  };

  const commitAnswers = (): Answers | null => {
    const disliked = uniqBy(
      [...answers.disliked, ...splitDislikes(typedDislike)],
      (text) => toMatchKey(text) || text,
    );
    const error = findDislikeError(disliked);
    setDislikeError(error);
    if (error) return null;
    changeAnswers({ disliked });
    setTypedDislike('');
    return { ...answers, disliked };
  };

  const hasChanges = Object.keys(changes).length > 0 || typedDislike !== '';
  return {
    answers,
    changeAnswers,
    hasChanges,
    typedDislike,
    setTypedDislike,
    dislikeError,
    commitAnswers,
  };
};
