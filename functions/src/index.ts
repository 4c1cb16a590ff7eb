import * as account from './callables/account';
import * as assistant from './callables/assistant';
import * as catalogue from './callables/catalogue';
import { defineRouter } from './callables/define-router';
import * as editor from './callables/editor';
import * as household from './callables/household';
import * as plan from './callables/plan';

export * from './triggers/profile';

const callables = { ...account, ...assistant, ...catalogue, ...editor, ...household, ...plan };

// Each export is a deployed function. `getCallablePath` tells the app which one to call.
export const api = defineRouter(callables);

export const {
  assistantReply,
  deleteAccount,
  exchangeMagicLink,
  exportAccount,
  exportRecipes,
  generateMenu,
  importRecipes,
  rebuildList,
  sendMagicLink,
  swapSlot,
  transcribe,
} = callables;
