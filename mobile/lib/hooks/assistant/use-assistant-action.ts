import {
  type AssistantAction,
  getWeekStart,
  isSamePosition,
  type ListChange,
  MAX_DISLIKE_COUNT,
  type Message,
  removeTypedItem,
  toManualItem,
  typeItems,
} from '@calebasse/core';
import difference from 'lodash/difference';
import { useEffect, useState } from 'react';
import { z } from 'zod/v3';
import { create } from 'zustand';
import { useI18n } from '../../i18n/use-i18n';
import { shareText } from '../../platform/share-text';
import { showErrorToast, showToast } from '../../toast';
import { useChangeList } from '../shopping/use-change-list';
import { useAccount } from '../use-account';
import { useRestrictions } from '../use-diet-conflicts';
import { useFavouriteToggle } from '../use-favourites';
import { useMembership } from '../use-household';
import { useProfile, useUpdateProfile } from '../use-profile';
import { useToday } from '../use-today';
import { usePlanRecipe } from '../week/use-plan-recipe';
import { type CommandRequest, useWeekCommand } from '../week/use-week-command';

/** What an applied action changed, and so what undoing it must reverse. */
interface Receipt {
  undoCommands?: CommandRequest[];
  undoListChanges?: ListChange[];
  addedDislikes?: string[];
  hasAddedFavourite?: boolean;
}

/** By message id. It outlives the buttons, which unmount while the next message is being sent. */
const useReceipts = create<Record<string, Receipt | null>>(() => ({}));

export const useHasReceipt = (messageId: string): boolean =>
  useReceipts((receipts) => Boolean(receipts[messageId]));

/** The id of the last message whose action was applied, so that a restart does not offer it again. */
const APPLIED_ID_KEY = 'assistant/applied';

export interface ActionControl {
  /** A member cannot change the week, and suggests the change to the owner. */
  isSuggestion: boolean;
  isApplied: boolean;
  /** False for an action that was applied before the app was last closed. */
  canUndo: boolean;
  isBusy: boolean;
  applyAction: () => void;
  undoAction: () => void;
}

/** Applies what Tantie proposes through the same commands as the screens. */
export const useAssistantAction = (action: AssistantAction, message: Message): ActionControl => {
  const { t, localize } = useI18n();
  const { isOwner } = useMembership();
  const { disliked } = useProfile();
  const { dictionary } = useRestrictions();
  const currentWeekStart = getWeekStart(useToday());
  const weekCommand = useWeekCommand();
  const planner = usePlanRecipe();
  const profileUpdate = useUpdateProfile();
  const changeList = useChangeList();
  const { isSaved, toggleSaved } = useFavouriteToggle(
    action.type === 'add_favourite' ? action.recipe_id : '',
  );
  const receipt = useReceipts((receipts) => receipts[message.id] ?? null);
  const { storage } = useAccount();
  const [appliedId, setAppliedId] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const isSuggestion = !isOwner && 'commands' in action;

  useEffect(() => void storage.readValue(APPLIED_ID_KEY, z.string()).then(setAppliedId), [storage]);

  const reverseChanges = async ({
    undoCommands = [],
    undoListChanges,
    addedDislikes,
    hasAddedFavourite,
  }: Receipt): Promise<null> => {
    for (const request of undoCommands) await weekCommand.mutateAsync(request);
    if (undoListChanges) changeList(undoListChanges);
    if (addedDislikes)
      await profileUpdate.mutateAsync({ disliked: difference(disliked, addedDislikes) });
    if (hasAddedFavourite && isSaved) toggleSaved();
    return null;
  };

  /** If a command fails or is declined, those before it are undone. */
  const runCommands = async (requests: CommandRequest[]): Promise<Receipt | null> => {
    const undoCommands: CommandRequest[] = [];
    for (const request of requests) {
      const change = await weekCommand.mutateAsync(request).catch(showErrorToast);
      if (!change) return reverseChanges({ undoCommands });
      const { command } = request;
      const newCard =
        command.type === 'swap_slot' &&
        change.slots.find((slot) => isSamePosition(slot, command.position))?.card;
      if (newCard) showToast(t('week.swapped', { title: localize(newCard.title) }));
      if (change.undo) undoCommands.unshift({ command: change.undo, weekStart: request.weekStart });
    }
    return { undoCommands };
  };

  const makeChanges = async (): Promise<Receipt | null> => {
    switch (action.type) {
      case 'add_items': {
        const changes = action.items.flatMap((item) =>
          typeItems(item, currentWeekStart, dictionary),
        );
        changeList(changes);
        return {
          undoListChanges: changes.flatMap(({ content }) =>
            content.kind === 'typed_item'
              ? removeTypedItem(toManualItem(content), currentWeekStart)
              : [],
          ),
        };
      }
      case 'add_favourite':
        if (!isSaved) toggleSaved();
        return { hasAddedFavourite: !isSaved };
      case 'add_dislike': {
        const addedDislikes = difference(action.foods, disliked);
        if (disliked.length + addedDislikes.length > MAX_DISLIKE_COUNT) {
          showToast(t('answers.tooManyDislikes', { max: MAX_DISLIKE_COUNT }));
          return null;
        }
        await profileUpdate.mutateAsync({ disliked: [...disliked, ...addedDislikes] });
        return { addedDislikes };
      }
      default: {
        if (isOwner)
          return runCommands(
            action.commands.map(({ command, week_start }) => ({ command, weekStart: week_start })),
          );
        // A stored proposal can name only a dish, so any other change is sent as a message.
        if (!action.recipe_id || !action.recipe_title)
          return shareText(message.text).then(() => null);
        const recipe = { id: action.recipe_id, title: action.recipe_title };
        await planner.mutateAsync({ recipe, position: action, weekStart: action.week_start });
        return {};
      }
    }
  };

  const storeAppliedId = async (isApplied: boolean): Promise<void> => {
    if (isApplied) return storage.writeValue(APPLIED_ID_KEY, message.id);
    // Undoing an earlier action leaves the latest one applied.
    if ((await storage.readValue(APPLIED_ID_KEY, z.string())) === message.id)
      await storage.removeItem(APPLIED_ID_KEY);
  };

  const saveReceipt = (newReceipt: Receipt | null): void => {
    useReceipts.setState({ [message.id]: newReceipt });
    setAppliedId(undefined);
    storeAppliedId(newReceipt !== null).catch((error) =>
      console.warn('Could not store the applied action', error),
    );
  };

  const runChange = (change: () => Promise<Receipt | null>): void => {
    if (isBusy) return;
    setIsBusy(true);
    change()
      .then(saveReceipt, showErrorToast)
      .finally(() => setIsBusy(false));
  };
  return {
    isSuggestion,
    isBusy,
    isApplied: receipt !== null || appliedId === message.id,
    canUndo: receipt !== null && !isSuggestion,
    applyAction: () => runChange(makeChanges),
    undoAction: () => runChange(() => reverseChanges(receipt ?? {})),
  };
};
