import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Banner } from '~/components/ui/Banner';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { DiscardSheet } from '~/components/ui/DiscardSheet';
import { MutationErrorBanner } from '~/components/ui/ErrorBanner';
import { Screen } from '~/components/ui/Screen';
import { TextField } from '~/components/ui/TextField';
import { useDiscardGuard } from '~/lib/navigation/useDiscardGuard';
import { getDisplayDomain, parseDomain } from '~/lib/sites/parseDomain';
import { MAX_DISPLAY_NAME_LENGTH, type Site } from '~/lib/sites/site';
import { parseSiteForm, type SiteFormValues } from '~/lib/sites/siteForm';
import { getSiteName } from '~/lib/sites/siteName';
import { DuplicateSiteError, type SiteInput } from '~/lib/sites/siteStore';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

import { DomainField } from './DomainField';

interface SiteFormScreenProps {
  /** The site to edit. Without it, the form adds one. */
  site?: Site;
  hero: ReactNode;
  saveSite: (input: SiteInput) => Promise<Site>;
  onSaved: (site: Site) => void;
  /** Cards under the form. */
  children?: ReactNode;
}

export function SiteFormScreen({ site, hero, saveSite, onSaved, children }: SiteFormScreenProps) {
  const { t } = useTranslation(['sites', 'common']);
  const nameInputRef = useRef<TextInput>(null);

  function getFieldErrors({ value }: { value: SiteFormValues }) {
    const { domainProblem, isNameTooLong } = parseSiteForm(value);
    if (!domainProblem && !isNameTooLong) return undefined;
    const nameError = t('form.nameTooLong', { maximum: MAX_DISPLAY_NAME_LENGTH });
    return {
      fields: {
        address: domainProblem ? t(`domainProblems.${domainProblem}`) : undefined,
        name: isNameTooLong ? nameError : undefined,
      },
    };
  }

  const form = useForm({
    defaultValues: { address: getDisplayDomain(site?.domain ?? ''), name: site?.displayName ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: getFieldErrors },
    onSubmit({ value }) {
      const { input } = parseSiteForm(value);
      if (input) save.mutate(input, { onSuccess: finish });
    },
  });
  const guard = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));
  const parsedAddress = parseDomain(useStore(form.store, (state) => state.values.address));
  const domain = 'domain' in parsedAddress ? parsedAddress.domain : null;

  const save = useExclusiveMutation({ mutationFn: saveSite, meta: { handlesError: true } });
  const duplicate = save.error instanceof DuplicateSiteError ? save.error.existingSite : null;
  const duplicateError =
    duplicate?.domain === domain ? t('form.duplicate', { name: getSiteName(duplicate) }) : null;

  function finish(savedSite: Site) {
    guard.allowLeaving();
    onSaved(savedSite);
  }

  return (
    <Screen
      title={t(site ? 'form.editTitle' : 'form.addTitle')}
      hero={hero}
      footer={
        <Button
          label={t(site ? 'common:save' : 'form.add')}
          isLoading={save.isPending || save.isSuccess}
          onPress={form.handleSubmit}
        />
      }>
      {!duplicate && <MutationErrorBanner error={save.error} />}
      <Card className="gap-4">
        <form.Field name="address">
          {(field) => (
            <DomainField
              label={t('form.address')}
              placeholder={t('form.addressPlaceholder')}
              hint={
                domain && getDisplayDomain(domain) !== field.state.value
                  ? t('form.savedAs', { domain: addBreakPoints(getDisplayDomain(domain)) })
                  : t('form.addressHint')
              }
              error={field.state.meta.errors[0] ?? duplicateError}
              value={field.state.value}
              onChangeText={field.handleChange}
              autoFocus={!site}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => nameInputRef.current?.focus()}
            />
          )}
        </form.Field>
        <form.Field name="name">
          {(field) => (
            <TextField
              ref={nameInputRef}
              label={t('form.name')}
              placeholder={t('form.namePlaceholder')}
              error={field.state.meta.errors[0]}
              value={field.state.value}
              onChangeText={field.handleChange}
              autoCapitalize="words"
              returnKeyType="done"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.Field>
      </Card>
      {site && domain && domain !== site.domain && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('form.domainChange.title')}
          message={t('form.domainChange.message')}
        />
      )}
      {children}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
