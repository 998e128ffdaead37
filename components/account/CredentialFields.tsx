import type { AnyFieldApi } from '@tanstack/react-form';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/ui/IconButton';
import { TextField } from '~/components/ui/TextField';
import { getFieldErrorKey, MIN_PASSWORD_LENGTH } from '~/lib/account/credentialSchemas';

interface CredentialFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  field: AnyFieldApi;
}

export function EmailField(props: CredentialFieldProps) {
  const { t } = useTranslation('account');
  // `username` is what lets a password manager pair the address with the password.
  return (
    <CredentialField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField(props: CredentialFieldProps) {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <CredentialField
      label={t('fields.password')}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          variant="plain"
          accessibilityLabel={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

function CredentialField({ field, ...props }: CredentialFieldProps & { label: string }) {
  const { t } = useTranslation('account');
  const errorKey = getFieldErrorKey(field.state.meta.errors);
  return (
    <TextField
      value={field.state.value}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      error={errorKey && t(`fieldErrors.${errorKey}`, { minLength: MIN_PASSWORD_LENGTH })}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
