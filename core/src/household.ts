import type { Household, MemberMark } from './schemas/household';
import type { Profile } from './schemas/profile';
import { type ShoppingItem, storedMarkSchema } from './schemas/shopping-item';
import { overlayMarks } from './shopping/overlay-marks';

/** Sorted, so that the order does not tell whose each restriction is. */
const mergeLists = <Value>(lists: Value[][]): Value[] => [...new Set(lists.flat())].sort();

export const mergeProfiles = (owner: Profile, members: Profile[]): Household['shared'] => {
  const profiles = [owner, ...members];
  return {
    household_size: owner.household_size,
    diet_flags: mergeLists(profiles.map((profile) => profile.diet_flags)),
    disliked: mergeLists(profiles.map((profile) => profile.disliked)),
    avoided_tags: mergeLists(profiles.map((profile) => profile.avoided_tags)),
    recipe_revisions: Object.assign({}, ...profiles.map((profile) => profile.recipe_revisions)),
  };
};

/** The newest mark of each item wins; the user id breaks ties, so that every phone agrees. */
export const applyMemberMarks = (
  items: readonly ShoppingItem[],
  marks: readonly MemberMark[],
): ShoppingItem[] => {
  const ownerTimes = new Map(items.map(({ id, updated_at }) => [id, updated_at]));
  const newerMarks = marks
    .filter(({ item_id, updated_at }) => updated_at > (ownerTimes.get(item_id) ?? -1))
    .sort(
      (first, second) =>
        first.updated_at - second.updated_at || (first.user_id < second.user_id ? -1 : 1),
    );
  return overlayMarks(
    items,
    newerMarks.map((mark) => ({ ...mark, mark: storedMarkSchema.parse(mark) })),
  );
};
