import {
  type CalendarDate,
  getPlanId,
  type Notice,
  type WeekChange,
  type WeekCommand,
} from '@calebasse/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { AppError } from '../../api/errors';
import { useI18n } from '../../i18n/use-i18n';
import type { Account } from '../../offline/account';
import { runWeekCommand } from '../../offline/week-changes';
import { showErrorToast, showToast } from '../../toast';
import { useAccount } from '../use-account';
import { type OnlineMutation, useOnlineMutation } from '../use-online-mutation';
import { useWeekIdentity } from './use-week-identity';

/** The notices of a command that waits for the cook's answer. `NoticeSheet` shows them. */
export const useNoticePrompt = create<{
  notices: Notice[];
  answer: (isAccepted: boolean) => void;
} | null>(() => null);

const askConfirmation = (notices: Notice[]): Promise<boolean> =>
  new Promise((resolve) => {
    const answer = (isAccepted: boolean): void => {
      useNoticePrompt.setState(null, true);
      resolve(isAccepted);
    };
    useNoticePrompt.setState({ notices, answer }, true);
  });

export interface CommandRequest {
  command: WeekCommand;
  /** The week on screen by default. */
  weekStart?: CalendarDate;
  /** The member's proposal that the command accepts. */
  proposalId?: string;
  /** Shown with an Undo button once the command is applied. */
  message?: string | ((change: WeekChange) => string);
}

/** Resolves with `null` when the cook declines the command's notices. */
export type WeekMutation = OnlineMutation<CommandRequest, WeekChange | null>;

export const WEEK_COMMAND_KEY = ['week-command'];

/** A command that is repeated after its reply was lost keeps its id, so a move does not move back. */
let unansweredRequest: { key: string; id: string } | undefined;

const sendConfirmedCommand = async (
  account: Account,
  plan_id: string,
  { command, proposalId }: CommandRequest,
): Promise<WeekChange | null> => {
  const key = JSON.stringify([plan_id, command]);
  if (unansweredRequest?.key !== key) unansweredRequest = { key, id: randomUUID() };
  const request = {
    plan_id,
    command,
    request_id: unansweredRequest.id,
    ...(proposalId && { proposal_id: proposalId }),
  };
  let result = await runWeekCommand(account, { ...request, is_confirmed: false });
  if (result.status === 'needs_confirmation' && (await askConfirmation(result.notices)))
    result = await runWeekCommand(account, { ...request, is_confirmed: true });
  unansweredRequest = undefined;
  if (result.status === 'changed') return result;
  if (result.status === 'needs_confirmation') return null;
  throw new AppError(result.status, `Command "${command.type}" was refused`);
};

/** The one way for a screen, or Tantie, to change a week. Commands run one at a time, in order. */
export const useWeekCommand = (): WeekMutation => {
  const { t } = useI18n();
  const account = useAccount();
  const shownWeekStart = useWeekIdentity().weekStart;
  const mutation: WeekMutation = useOnlineMutation({
    mutationKey: WEEK_COMMAND_KEY,
    scope: { id: 'week' },
    mutationFn: (request) =>
      sendConfirmedCommand(
        account,
        getPlanId(account.userId, request.weekStart ?? shownWeekStart),
        request,
      ),
    onSuccess: (change, { message, weekStart }) => {
      if (!change || !message) return;
      const { undo } = change;
      showToast(
        typeof message === 'string' ? message : message(change),
        undo
          ? {
              label: t('common.undo'),
              onPress: () =>
                void mutation.mutateAsync({ command: undo, weekStart }).catch(showErrorToast),
            }
          : undefined,
      );
    },
  });
  // A command that waits its turn must not follow the screen to another week.
  const pinWeek = (request: CommandRequest): CommandRequest => ({
    weekStart: shownWeekStart,
    ...request,
  });
  return {
    ...mutation,
    mutate: (request, options) => mutation.mutate(pinWeek(request), options),
    mutateAsync: (request, options) => mutation.mutateAsync(pinWeek(request), options),
  };
};
