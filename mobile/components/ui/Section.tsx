import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout-styles';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export const Section = ({ title, accessory, children }: SectionProps): ReactElement => (
  <View style={layout.stack}>
    <View style={layout.spread}>
      <Text variant="section" role="heading" aria-level={2} style={layout.shrink}>
        {title}
      </Text>
      {accessory}
    </View>
    {children}
  </View>
);
