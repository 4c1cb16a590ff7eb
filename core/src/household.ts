import type { Household } from './schemas/household';
import type { Profile } from './schemas/profile';

/** Sorted, so that the order does not tell whose each restriction is. */
const mergeLists = <Value>(lists: Value[][]): Value[] => [...new Set(lists.flat())].sort();

export const mergeProfiles = (owner: Profile, members: Profile[]): Household['shared'] => {
  const profiles = [owner, ...members];
  return {
    household_size: owner.household_size,
    shopping_country: owner.shopping_country,
    weekly_budget: owner.weekly_budget,
    budget_period: owner.budget_period,
    chilli_aside: profiles.some((profile) => profile.chilli_aside),
    diet_flags: mergeLists(profiles.map((profile) => profile.diet_flags)),
    disliked: mergeLists(profiles.map((profile) => profile.disliked)),
    avoided_tags: mergeLists(profiles.map((profile) => profile.avoided_tags)),
    recipe_revisions: Object.assign({}, ...profiles.map((profile) => profile.recipe_revisions)),
  };
};
