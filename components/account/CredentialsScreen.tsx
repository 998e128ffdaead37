import { revalidateLogic, useForm } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { z } from 'zod/v3';

import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { useRuntime } from '~/contexts/RuntimeContext';
import { createAccount, signInToAccount, type EmailCredentials } from '~/lib/account/account';
import {
  currentPasswordSchema,
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '~/lib/account/credentialSchemas';
import { useTurnOnSync } from '~/lib/account/useTurnOnSync';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

import { AccountErrorBanner } from './AccountErrorBanner';
import { EmailField, PasswordField } from './CredentialFields';
import { ForgotPasswordButton } from './ForgotPasswordButton';

const MODES = {
  create: {
    schema: z.object({ email: emailSchema, password: newPasswordSchema }),
    authenticate: createAccount,
  },
  signIn: {
    schema: z.object({ email: emailSchema, password: currentPasswordSchema }),
    authenticate: signInToAccount,
  },
};

/** Creates an account or signs in to one, then turns sync on. */
export function CredentialsScreen({ mode }: { mode: keyof typeof MODES }) {
  const { t } = useTranslation('account');
  const runtime = useRuntime();
  const params = useLocalSearchParams<{ email?: string }>();
  const passwordRef = useRef<TextInput>(null);
  const { schema, authenticate } = MODES[mode];
  const turnOnSync = useTurnOnSync();
  const authentication = useExclusiveMutation({
    mutationFn: (credentials: EmailCredentials) => authenticate(runtime, credentials),
    onSuccess: () => turnOnSync.mutate({ hasMergeConsent: false }),
    meta: { handlesError: true },
  });
  const isBusy = authentication.isPending || turnOnSync.isPending;
  const form = useForm({
    defaultValues: { email: params.email ?? '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit({ value }) {
      if (isBusy) return;
      Keyboard.dismiss();
      authentication.mutate(schema.parse(value));
    },
  });
  const submit = () => void form.handleSubmit();
  const openSignIn = () =>
    router.replace({
      pathname: '/settings/account/sign-in',
      params: { email: form.getFieldValue('email') },
    });

  return (
    <Screen
      title={t(`${mode}.title`)}
      hero={
        <Hero headline={t(`${mode}.headline`)} caption={t(`${mode}.caption`)}>
          <AccountErrorBanner error={authentication.error} onSignIn={openSignIn} />
        </Hero>
      }
      footer={<Button label={t(`${mode}.submit`)} isLoading={isBusy} onPress={submit} />}>
      <Card className="gap-4">
        <form.Field name="email">
          {(field) => (
            <EmailField
              field={field}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => passwordRef.current?.focus()}
            />
          )}
        </form.Field>
        <form.Field name="password">
          {(field) => (
            <PasswordField
              field={field}
              ref={passwordRef}
              returnKeyType="go"
              onSubmitEditing={submit}
              {...(mode === 'create' && {
                autoComplete: 'new-password',
                passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
                hint: t('fields.passwordHint', { minLength: MIN_PASSWORD_LENGTH }),
              })}
            />
          )}
        </form.Field>
      </Card>
      {mode === 'signIn' && (
        <form.Subscribe selector={(state) => state.values.email}>
          {(email) => <ForgotPasswordButton email={email} />}
        </form.Subscribe>
      )}
    </Screen>
  );
}
