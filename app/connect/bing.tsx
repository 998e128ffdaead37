import { revalidateLogic, useForm } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BingKeyGuide } from '~/components/connections/BingKeyGuide';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { MutationErrorBanner } from '~/components/ui/ErrorBanner';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { TextField } from '~/components/ui/TextField';
import { useRuntime } from '~/contexts/RuntimeContext';
import { connectBing, type ConnectOptions } from '~/lib/connections/manageConnections';
import { parseApiKey } from '~/lib/connections/parseApiKey';
import { getRouteAfterConnect } from '~/lib/connections/useConnectFlow';
import { goBack } from '~/lib/navigation/goBack';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

export default function BingKeyScreen() {
  const { t } = useTranslation('connections');
  const runtime = useRuntime();
  const params = useLocalSearchParams<ConnectOptions>();
  const connect = useExclusiveMutation({
    mutationFn: (apiKey: string) => connectBing(runtime, apiKey, params),
    meta: { handlesError: true },
  });

  function finish(connectionId: string) {
    if (params.connectionId) goBack();
    else router.replace(getRouteAfterConnect(connectionId, params));
  }

  function getKeyError({ value }: { value: string }) {
    const result = parseApiKey(value);
    return 'problem' in result ? t(`bing.problems.${result.problem}`) : undefined;
  }

  const form = useForm({
    defaultValues: { key: '' },
    validationLogic: revalidateLogic(),
    onSubmit({ value }) {
      const result = parseApiKey(value.key);
      if ('apiKey' in result) connect.mutate(result.apiKey, { onSuccess: finish });
    },
  });

  return (
    <Screen
      title={t('services.bing')}
      hero={<Hero headline={t('bing.headline')} caption={t('bing.caption')} />}
      footer={
        <Button label={t('bing.save')} isLoading={connect.isPending} onPress={form.handleSubmit} />
      }>
      <MutationErrorBanner error={connect.error} />
      <Card>
        <form.Field name="key" validators={{ onDynamic: getKeyError }}>
          {(field) => (
            <TextField
              label={t('bing.key')}
              error={field.state.meta.errors[0]}
              value={field.state.value}
              onChangeText={field.handleChange}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.Field>
      </Card>
      <BingKeyGuide />
    </Screen>
  );
}
