import {
  type Answers,
  answersSchema,
  isChilliDislike,
  MAX_DISLIKE_COUNT,
  MAX_DISLIKE_LENGTH,
  splitDislikes,
  toMatchKey,
} from '@calebasse/core';
import reject from 'lodash/reject';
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
  /** Set once chilli has been added as a dislike, until the cook answers. */
  chilliOffer: { accept: () => void; decline: () => void } | null;
  /** Turns the typed text into chips and returns the answers, or `null` if the cook must act first. */
  commitAnswers: () => Answers | null;
}

export const useAnswersForm = (): AnswersForm => {
  const { t } = useI18n();
  const profile = useProfile();
  const [changes, setChanges] = useState<Partial<Answers>>({});
  const [typedDislike, setTypedDislike] = useState('');
  const [dislikeError, setDislikeError] = useState<string | null>(null);
  const [isChilliOffered, setIsChilliOffered] = useState(false);
  const answers = { ...answersSchema.parse(profile), ...changes };

  const changeAnswers = (newChanges: Partial<Answers>): void =>
    setChanges((previous) => ({ ...previous, ...newChanges }));

  const findDislikeError = (disliked: string[]): string | null => {
    if (disliked.length > MAX_DISLIKE_COUNT)
      return t('answers.tooManyDislikes', { max: MAX_DISLIKE_COUNT });
    const isTooLong = disliked.some((text) => text.length > MAX_DISLIKE_LENGTH);
    return isTooLong ? t('answers.dislikeTooLong', { max: MAX_DISLIKE_LENGTH }) : null;
  };

  const acceptChilliOffer = (): void => {
    changeAnswers({ chilli_aside: true, disliked: reject(answers.disliked, isChilliDislike) });
    setIsChilliOffered(false);
  };

  const commitAnswers = (): Answers | null => {
    const typedTexts = splitDislikes(typedDislike);
    const disliked = uniqBy(
      [...answers.disliked, ...typedTexts],
      (text) => toMatchKey(text) || text,
    );
    const error = findDislikeError(disliked);
    setDislikeError(error);
    if (error) return null;
    changeAnswers({ disliked });
    setTypedDislike('');
    const addsChilli = typedTexts.some(isChilliDislike);
    setIsChilliOffered(addsChilli);
    return addsChilli ? null : { ...answers, disliked };
  };

  const hasChanges = Object.keys(changes).length > 0 || typedDislike !== '';
  return {
    answers,
    changeAnswers,
    hasChanges,
    typedDislike,
    setTypedDislike,
    dislikeError,
    chilliOffer: isChilliOffered
      ? { accept: acceptChilliOffer, decline: () => setIsChilliOffered(false) }
      : null,
    commitAnswers,
  };
};
