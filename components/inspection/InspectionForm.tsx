import { revalidateLogic, useForm } from '@tanstack/react-form';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { DomainField } from '~/components/sites/DomainField';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { IconButton } from '~/components/ui/IconButton';
import { getPropertyName } from '~/lib/connections/matchProperties';
import { resolveInspectionUrl, type InspectionScope } from '~/lib/inspection/inspectionUrl';
import { getDisplayUrl } from '~/lib/urls/displayUrl';

interface InspectionFormProps {
  scope: InspectionScope;
  /** A URL that another screen asks for. It is entered and submitted as if the user had typed it. */
  incomingUrl?: string;
  onIncomingUrlHandled: () => void;
  isDisabled: boolean;
  isRunning: boolean;
  onSubmit: (url: string) => void;
}

export function InspectionForm(props: InspectionFormProps) {
  const { scope, incomingUrl, onIncomingUrlHandled, isDisabled, isRunning, onSubmit } = props;
  const { t } = useTranslation('inspection');
  const property = getPropertyName(scope.propertyId);

  const form = useForm({
    defaultValues: { address: '' },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const result = resolveInspectionUrl(value.address, scope);
        return 'problem' in result ? { fields: { address: result.problem } } : undefined;
      },
    },
    onSubmit({ value }) {
      const result = resolveInspectionUrl(value.address, scope);
      if ('url' in result) onSubmit(result.url);
    },
  });

  const submitIncomingUrl = useEffectEvent((url: string) => {
    form.setFieldValue('address', url);
    void form.handleSubmit();
    onIncomingUrlHandled();
  });
  useEffect(() => {
    if (incomingUrl) submitIncomingUrl(incomingUrl);
  }, [incomingUrl]);

  return (
    <Card className="gap-3">
      <form.Field name="address">
        {({ state, handleChange }) => {
          const result = resolveInspectionUrl(state.value, scope);
          const problem = !state.meta.isValid && 'problem' in result ? result.problem : null;
          return (
            <DomainField
              label={t('form.label')}
              placeholder={t('form.placeholder')}
              hint={'url' in result ? getDisplayUrl(result.url) : t('form.hint', { property })}
              error={problem && t(`problems.${problem}`, { property })}
              value={state.value}
              onChangeText={handleChange}
              returnKeyType="go"
              onSubmitEditing={() => void form.handleSubmit()}
              trailing={
                state.value !== '' && (
                  <IconButton
                    icon={X}
                    variant="plain"
                    accessibilityLabel={t('form.clear')}
                    onPress={() => form.reset()}
                  />
                )
              }
            />
          );
        }}
      </form.Field>
      <Button
        label={t('form.submit')}
        icon={ScanSearch}
        isDisabled={isDisabled}
        isLoading={isRunning}
        onPress={form.handleSubmit}
      />
    </Card>
  );
}
