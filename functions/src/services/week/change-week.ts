import {
  type AppliedCommand,
  applyCommand,
  type CallableRequest,
  countDaysUntil,
  getPlanId,
  getPlanWeekStart,
  getWeekSettings,
  isInWeek,
  isMonday,
  listCommandTargets,
  PLAN_FORMAT_VERSION,
  type Plan,
  planSchema,
  type Slot,
  type WeekChange,
  type WeekChangeResult,
  type WeekCommand,
} from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { runTransaction } from '../../storage/firebase';
import { deleteProposal } from '../../storage/member-documents';
import { createPlan, readWeek, toSlotDocument, updatePlan, writeSlot } from '../../storage/plans';
import { readProfile, writeHabits } from '../../storage/profiles';
import {
  readLinkedWeeks,
  resetUnplannedVersions,
  summarizeSlots,
  writeOtherWeeks,
} from './linked-weeks';
import {
  addDrawInputs,
  type HouseholdContext,
  readHistory,
  readHouseholdContext,
} from './menu-context';
import { assertPlanOwner, readExistingWeek } from './week-access';

const MAX_WEEK_DISTANCE_DAYS = 370;
const MAX_REQUEST_ID_COUNT = 10;

type Request = CallableRequest<'changeWeek'>;

const drawsDishes = ({ type }: WeekCommand): boolean => type === 'generate' || type === 'swap_slot';
const changesHabits = ({ type }: WeekCommand): boolean =>
  ['add_habit', 'remove_habit', 'set_starch', 'restore'].includes(type);

const createEmptyPlan = (
  userId: string,
  week_start: string,
  { preferences }: HouseholdContext,
): Plan => {
  if (
    !isMonday(week_start) ||
    Math.abs(countDaysUntil(week_start, Date.now())) > MAX_WEEK_DISTANCE_DAYS
  )
    throw new HttpsError(
      'invalid-argument',
      `week_start ${week_start} is not a Monday within ${MAX_WEEK_DISTANCE_DAYS} days of today`,
    );
  const { household_size } = preferences;
  return planSchema.parse({
    user_id: userId,
    week_start,
    household_size,
    format_version: PLAN_FORMAT_VERSION,
  });
};

const getChangedPlan = (plan: Plan, { week }: AppliedCommand, requestId?: string): Plan => ({
  ...plan,
  ...week.settings,
  ...summarizeSlots(week.slots.filter(isInWeek)),
  request_ids: [...plan.request_ids, ...(requestId ? [requestId] : [])].slice(
    -MAX_REQUEST_ID_COUNT,
  ),
});

const runCommand = async (
  transaction: Transaction,
  userId: string,
  { plan_id, command, request_id, is_confirmed, proposal_id }: Request,
  context: HouseholdContext & { copiedSlots?: Slot[] },
): Promise<WeekChangeResult> => {
  const weekStart = getPlanWeekStart(plan_id);
  const canStartWeek = command.type === 'generate' || command.type === 'remove_habit';
  const [stored, history, { habits }] = await Promise.all([
    canStartWeek ? readWeek(plan_id, transaction) : readExistingWeek(plan_id, transaction),
    drawsDishes(command) ? readHistory(userId, weekStart, context, transaction) : null,
    changesHabits(command) ? readProfile(userId, transaction) : context.profile,
  ]);
  const plan = stored?.plan ?? createEmptyPlan(userId, weekStart, context);
  const toResult = (
    slots: Slot[],
    fields: Pick<WeekChange, 'plan' | 'habits' | 'undo'>,
  ): WeekChangeResult => ({
    status: 'changed',
    plan_id,
    slots: slots.map((slot) => toSlotDocument(slot, context)),
    ...fields,
  });
  if (stored && plan.request_ids.includes(request_id ?? ''))
    return toResult(stored.slots, { plan, habits, undo: null });

  const earlierPots = stored ? [] : (history?.previousPlan?.lasting_pots ?? []);
  const linkedWeeks = await readLinkedWeeks(
    transaction,
    plan_id,
    stored?.slots ?? [],
    [
      ...listCommandTargets(command, context),
      ...earlierPots.map(({ day, meal }) => ({ day: day - 7, meal })),
    ],
    context.preferences.household_size,
  );
  const week = {
    slots: linkedWeeks.slots,
    settings: getWeekSettings(plan, stored?.slots ?? []),
    habits,
  };
  const applied = applyCommand(week, command, { ...context, ...history, random: Math.random });
  if (typeof applied === 'string') return { status: applied };
  if (applied.notices.length > 0 && !is_confirmed)
    return { status: 'needs_confirmation', notices: applied.notices };

  if (applied.undo.habits) writeHabits(transaction, userId, applied.week.habits);
  if (command.type === 'remove_habit')
    return toResult([], { plan: null, habits: applied.week.habits, undo: stored && applied.undo });
  const changedPlan = getChangedPlan(plan, applied, request_id);
  const slots = (stored ? applied.changedSlots : applied.week.slots).filter(isInWeek);
  (stored ? updatePlan : createPlan)(transaction, plan_id, changedPlan);
  for (const slot of slots) writeSlot(transaction, plan_id, slot, context);
  writeOtherWeeks(transaction, plan_id, linkedWeeks, applied.changedSlots, context);
  if (proposal_id) deleteProposal(transaction, plan_id, proposal_id);
  return toResult(slots, {
    plan: changedPlan,
    habits: applied.week.habits,
    undo: stored && resetUnplannedVersions(applied.undo, linkedWeeks),
  });
};

/** Runs one command, in one transaction over every week that it touches. */
export const changeWeek = async (userId: string, request: Request): Promise<WeekChangeResult> => {
  const { plan_id, command } = request;
  assertPlanOwner(userId, plan_id);
  const householdContext = await readHouseholdContext(userId);
  const context = drawsDishes(command)
    ? await addDrawInputs(userId, householdContext)
    : householdContext;
  const copiedWeekStart = command.type === 'generate' ? command.copy_of : undefined;
  const copiedSlots = copiedWeekStart
    ? (await readExistingWeek(getPlanId(userId, copiedWeekStart))).slots
    : undefined;
  return runTransaction((transaction) =>
    runCommand(transaction, userId, request, { ...context, copiedSlots }),
  );
};
