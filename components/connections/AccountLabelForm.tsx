import { useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { TextField } from '~/components/ui/TextField';
import { useRuntime } from '~/contexts/RuntimeContext';
import type { Connection } from '~/lib/connections/connectionStore';
import { MAX_ACCOUNT_LABEL_LENGTH, renameConnection } from '~/lib/connections/manageConnections';

export function AccountLabelForm({ connection }: { connection: Connection }) {
  const { t } = useTranslation('connections', { keyPrefix: 'detail' });
  const runtime = useRuntime();
  const message = t('labelInvalid', { maximum: MAX_ACCOUNT_LABEL_LENGTH });
  const labelSchema = z.string().trim().min(1, message).max(MAX_ACCOUNT_LABEL_LENGTH, message);
  const rename = useMutation({
    mutationFn: (label: string) => renameConnection(runtime, connection.id, label),
    onSuccess: () => Keyboard.dismiss(),
  });
  const form = useForm({
    defaultValues: { label: connection.accountLabel },
    onSubmit: ({ value }) => rename.mutate(labelSchema.parse(value.label)),
  });

  return (
    <form.Field name="label" validators={{ onChange: labelSchema }}>
      {(field) => (
        <Card className="gap-3">
          <TextField
            label={t('label')}
            hint={t('labelHint')}
            error={field.state.meta.errors[0]?.message}
            value={field.state.value}
            onChangeText={field.handleChange}
            returnKeyType="done"
            onBlur={() => void form.handleSubmit()}
          />
          {field.state.value.trim() !== connection.accountLabel && (
            <Button label={t('saveLabel')} size="compact" onPress={form.handleSubmit} />
          )}
        </Card>
      )}
    </form.Field>
  );
}
