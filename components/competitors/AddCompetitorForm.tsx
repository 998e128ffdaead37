import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DomainField } from '~/components/sites/DomainField';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { DiscardSheet } from '~/components/ui/DiscardSheet';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import type { ComparisonRow } from '~/lib/competitors/comparison';
import { addCompetitor } from '~/lib/competitors/competitorStore';
import { parseCompetitorDomain } from '~/lib/competitors/parseCompetitorDomain';
import { runMissingSteps } from '~/lib/competitors/runComparison';
import { useDiscardGuard } from '~/lib/navigation/useDiscardGuard';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';
import { useRunBlocker } from '~/lib/tasks/useRunBlocker';

interface AddCompetitorFormProps {
  rows: ComparisonRow[];
  /** Absent where the form is the whole screen and cannot be closed. */
  onClose?: () => void;
}

export function AddCompetitorForm({ rows, onClose }: AddCompetitorFormProps) {
  const { t } = useTranslation(['competitors', 'sites', 'common']);
  const runtime = useRuntime();
  const site = useSite();
  const canRun = useRunBlocker() === null;

  const addition = useExclusiveMutation({
    mutationFn: (domain: string) => addCompetitor(runtime, site.id, domain),
    onSuccess({ id, domain }) {
      const ownRows = rows.filter(({ competitorId }) => competitorId === null);
      const newEntry = { competitorId: id, domain, speed: null, audit: null };
      if (canRun) void runMissingSteps(runtime, site, [...ownRows, newEntry]);
      onClose?.();
    },
  });

  function getAddressError({ value }: { value: string }): string | undefined {
    const result = parseCompetitorDomain(value, rows);
    if ('domain' in result) return undefined;
    const { problem } = result;
    return problem === 'ownSite' || problem === 'duplicate'
      ? t(`add.${problem}`)
      : t(`sites:domainProblems.${problem}`);
  }

  const form = useForm({
    defaultValues: { address: '' },
    validationLogic: revalidateLogic(),
    onSubmit({ value }) {
      const result = parseCompetitorDomain(value.address, rows);
      if ('domain' in result) addition.mutate(result.domain);
    },
  });
  const guard = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));
  const isSaving = addition.isPending || addition.isSuccess;

  function submitForm() {
    if (!isSaving) void form.handleSubmit();
  }

  return (
    <Card className="gap-3">
      <form.Field name="address" validators={{ onDynamic: getAddressError }}>
        {(field) => (
          <DomainField
            label={t('add.label')}
            placeholder={t('add.placeholder')}
            hint={onClose ? undefined : t('add.hint')}
            error={field.state.meta.errors[0]}
            value={field.state.value}
            onChangeText={field.handleChange}
            autoFocus={onClose !== undefined}
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      <View className="flex-row gap-2">
        {onClose && (
          <Button label={t('common:cancel')} variant="secondary" size="compact" onPress={onClose} />
        )}
        <View className="flex-1">
          <Button
            label={t(canRun && !onClose ? 'add.submit' : 'common:add')}
            size={onClose ? 'compact' : 'large'}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </View>
      </View>
      <DiscardSheet guard={guard} />
    </Card>
  );
}
