import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';
import { BackButton } from '../ui/BackButton';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface FormPageProps {
  title: string;
  hint: string;
  children: ReactNode;
}

export const FormPage = ({ title, hint, children }: FormPageProps): ReactElement => (
  <Screen isNarrow header={<BackButton />}>
    <Text variant="title" role="heading">
      {title}
    </Text>
    <Text color="muted">{hint}</Text>
    <View style={styles.form}>{children}</View>
  </Screen>
);

const styles = StyleSheet.create({ form: { gap: spacing.xxl, marginTop: spacing.lg } });
