import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { signInFormSchema } from '@/lib/credentials';
import type { LinkExchange } from '@/lib/hooks/use-link-exchange';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/ErrorText';
import { Text } from '../ui/Text';
import { PasswordField } from './CredentialFields';
import { FormPage } from './FormPage';
import { getLinkErrorMessage, openLinkRequest } from './LinkAddressForm';

interface LinkPasswordFormProps {
  email: string;
  /** Who shares the household; `null` when this link cannot replace the password. */
  members: { id: string; email: string }[] | null;
  exchange: LinkExchange;
}

/** For an account whose address was never verified: its password may be someone else's. */
export const LinkPasswordForm = ({
  email,
  members,
  exchange,
}: LinkPasswordFormProps): ReactElement => {
  const { t } = useI18n();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(signInFormSchema),
    defaultValues: { email, password: '' },
  });
  const [keptMemberIds, setKeptMemberIds] = useState<string[] | null>(null);

  const submitForm = handleSubmit((credentials) => exchange.mutate(credentials));
  const handleUnknownPassword = (): void => {
    exchange.reset();
    if (members) setKeptMemberIds([]);
    else openLinkRequest(email);
  };

  return (
    <FormPage title={t('signInLink.passwordTitle')} hint={t('signInLink.passwordHint')}>
      <PasswordField isNew={false} control={control} name="password" onSubmitEditing={submitForm} />
      <ErrorText message={getLinkErrorMessage(exchange)} />
      <Button
        isLarge
        label={t('welcome.signIn')}
        isBusy={exchange.isPending}
        onPress={submitForm}
      />
      <Button tone="link" label={t('signInLink.unknownPassword')} onPress={handleUnknownPassword} />
      {members && keptMemberIds && (
        <ConfirmSheet
          title={t('signInLink.reclaimTitle')}
          message={t('signInLink.reclaimHint')}
          confirmLabel={t('common.continue')}
          mutation={exchange}
          onConfirm={() => exchange.mutate({ email, keptMemberIds })}
          onClose={() => setKeptMemberIds(null)}
        >
          {members.length > 0 && (
            <>
              <Text variant="label">{t('signInLink.whoStays')}</Text>
              <RowGroup>
                {members.map((member) => (
                  <CheckRow
                    key={member.id}
                    label={member.email}
                    isChecked={keptMemberIds.includes(member.id)}
                    onChange={() => setKeptMemberIds(xor(keptMemberIds, [member.id]))}
                  />
                ))}
              </RowGroup>
            </>
          )}
        </ConfirmSheet>
      )}
    </FormPage>
  );
};
