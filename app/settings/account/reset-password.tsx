import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { AccountErrorBanner } from '~/components/account/AccountErrorBanner';
import { EmailField } from '~/components/account/CredentialFields';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { EmptyState } from '~/components/ui/EmptyState';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { useRuntime } from '~/contexts/RuntimeContext';
import { requestPasswordReset } from '~/lib/account/account';
import { emailSchema } from '~/lib/account/credentialSchemas';
import { useCurrentLanguage } from '~/lib/i18n/useFormatter';
import { goBack } from '~/lib/navigation/goBack';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

const formSchema = z.object({ email: emailSchema });

export default function ResetPasswordScreen() {
  const { t } = useTranslation(['account', 'common']);
  const runtime = useRuntime();
  const language = useCurrentLanguage();
  const params = useLocalSearchParams<{ email?: string }>();
  const reset = useExclusiveMutation({
    mutationFn: (email: string) => requestPasswordReset(runtime, email, language),
    meta: { handlesError: true },
  });
  const form = useForm({
    defaultValues: { email: params.email ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => reset.mutate(formSchema.parse(value).email),
  });
  const submit = () => void form.handleSubmit();

  if (reset.isSuccess) {
    return (
      <Screen title={t('reset.title')}>
        <EmptyState
          icon={MailCheck}
          tone="success"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email: reset.variables })}>
          <Button label={t('common:done')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('reset.title')}
      hero={
        <Hero headline={t('reset.headline')} caption={t('reset.caption')}>
          <AccountErrorBanner error={reset.error} />
        </Hero>
      }
      footer={<Button label={t('reset.submit')} isLoading={reset.isPending} onPress={submit} />}>
      <Card>
        <form.Field name="email">
          {(field) => <EmailField field={field} returnKeyType="send" onSubmitEditing={submit} />}
        </form.Field>
      </Card>
    </Screen>
  );
}
