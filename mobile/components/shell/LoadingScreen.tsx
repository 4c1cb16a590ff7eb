import type { ReactElement } from 'react';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

export const LoadingScreen = (): ReactElement => (
  <Screen>
    <Skeleton />
  </Screen>
);
