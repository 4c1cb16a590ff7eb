import type { CallableName } from './callables';

export const FUNCTIONS_REGION = 'europe-west1';

/**
 * The callables that are deployed as functions of their own: the public contract's, and those with
 * their own secrets or limits. The others share the function `api`, and so its warm instances.
 */
const STANDALONE_CALLABLES: ReadonlySet<string> = new Set<CallableName>([
  'assistantReply',
  'deleteAccount',
  'exchangeMagicLink',
  'exportAccount',
  'exportRecipes',
  'generateMenu',
  'importRecipes',
  'rebuildList',
  'sendMagicLink',
  'swapSlot',
  'transcribe',
]);

export const isStandaloneCallable = (name: string): boolean => STANDALONE_CALLABLES.has(name);

/** The callable's URL path below the project's functions address. */
export const getCallablePath = (name: CallableName): string =>
  isStandaloneCallable(name) ? name : `api/${name}`;
