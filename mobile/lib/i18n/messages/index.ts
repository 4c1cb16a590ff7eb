import type { Locale } from '@calebasse/core';
import { assistantMessages } from './assistant';
import { commonMessages } from './common';
import { exploreMessages } from './explore';
import { familyMessages } from './family';
import { foodMessages } from './food';
import { householdMessages } from './household';
import { priceMessages } from './prices';
import { privacyMessages } from './privacy';
import { profileMessages } from './profile';
import { recipeMessages } from './recipe';
import { rhythmMessages } from './rhythm';
import { shoppingMessages } from './shopping';
import { weekMessages } from './week';
import { welcomeMessages } from './welcome';

// The return type is inferred: it is the source of the typed translation keys.
export const getMessages = (locale: Locale) => ({
  ...assistantMessages[locale],
  ...commonMessages[locale],
  ...exploreMessages[locale],
  ...familyMessages[locale],
  ...foodMessages[locale],
  ...householdMessages[locale],
  ...priceMessages[locale],
  ...privacyMessages[locale],
  ...profileMessages[locale],
  ...recipeMessages[locale],
  ...rhythmMessages[locale],
  ...shoppingMessages[locale],
  ...weekMessages[locale],
  ...welcomeMessages[locale],
});

export type Messages = ReturnType<typeof getMessages>;
