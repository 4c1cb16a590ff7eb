import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useI18n } from '@/lib/i18n/use-i18n';
import { FormField, type FormFieldProps } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';

type CredentialFieldProps<Values extends FieldValues> = Omit<
  FormFieldProps<Values>,
  'label' | 'errorKey'
>;

export const EmailField = <Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement => (
  <FormField
    label={useI18n().t('welcome.email')}
    errorKey="errors.invalidEmail"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export const PasswordField = <Values extends FieldValues>({
  isNew,
  ...props
}: CredentialFieldProps<Values> & { isNew: boolean }): ReactElement => {
  const { t } = useI18n();
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      label={t('welcome.password')}
      hint={isNew ? t('welcome.passwordHint') : undefined}
      errorKey={isNew ? 'errors.shortPassword' : 'errors.missingPassword'}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <IconButton
          tone="plain"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'welcome.hidePassword' : 'welcome.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
};
