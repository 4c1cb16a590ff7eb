import type { ReactElement } from 'react';
import type { LongPressAreaProps } from './LongPressArea';
import { Touchable } from './Touchable';

// The gesture library would add about 190 kB to the web bundle for this one gesture.
export { View as GestureRoot } from 'react-native';

export const LongPressArea = ({ label, ...props }: LongPressAreaProps): ReactElement => (
  <Touchable aria-label={label} {...props} />
);
