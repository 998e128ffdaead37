import { revalidateLogic, useForm } from '@tanstack/react-form';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { z } from 'zod/v3';

import { AccountErrorBanner } from '~/components/account/AccountErrorBanner';
import { PasswordField } from '~/components/account/CredentialFields';
import { ForgotPasswordButton } from '~/components/account/ForgotPasswordButton';
import { Button } from '~/components/ui/Button';
import { Card, ListCard } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { Screen } from '~/components/ui/Screen';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSyncStatus } from '~/contexts/SyncContext';
import { deleteAccount } from '~/lib/account/account';
import { currentPasswordSchema } from '~/lib/account/credentialSchemas';
import { showToast } from '~/lib/showToast';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

const CONSEQUENCES = [
  { key: 'server', icon: Trash, tone: 'danger' },
  { key: 'devices', icon: Smartphone, tone: 'accent' },
  { key: 'subscription', icon: CreditCard, tone: 'warning' },
] as const;

const formSchema = z.object({ password: currentPasswordSchema });

export default function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const runtime = useRuntime();
  const { email } = useSyncStatus();
  const passwordRef = useRef<TextInput>(null);
  const deletion = useExclusiveMutation({
    mutationFn: (password: string) => deleteAccount(runtime, password),
    onSuccess() {
      router.dismissTo('/settings');
      showToast('success', t('delete.done'));
    },
    meta: { handlesError: true },
  });
  const form = useForm({
    defaultValues: { password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    // On a small phone the field and its error are below the fold.
    onSubmitInvalid: () => passwordRef.current?.focus(),
    onSubmit({ value }) {
      Keyboard.dismiss();
      deletion.mutate(value.password);
    },
  });

  return (
    <Screen
      title={t('delete.title')}
      hero={<Hero headline={t('delete.headline')} caption={email} />}
      footer={
        <Button
          label={t('delete.submit')}
          variant="danger"
          isLoading={deletion.isPending}
          onPress={() => void form.handleSubmit()}
        />
      }>
      <ListCard>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            title={t(`delete.${key}.title`)}
            subtitle={t(`delete.${key}.message`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </ListCard>
      <AccountErrorBanner error={deletion.error} />
      <Card>
        <form.Field name="password">
          {(field) => (
            <PasswordField
              ref={passwordRef}
              field={field}
              hint={t('delete.passwordHint')}
              returnKeyType="done"
            />
          )}
        </form.Field>
      </Card>
      <ForgotPasswordButton email={email ?? ''} />
    </Screen>
  );
}
