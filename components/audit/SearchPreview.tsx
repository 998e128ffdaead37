import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { DESCRIPTION_LENGTH, TITLE_LENGTH, type AuditPage } from '~/contracts/audit';
import { truncateSnippet } from '~/lib/audit/snippet';
import { getBreadcrumb } from '~/lib/urls/displayUrl';

/** The page as a search result, cut off where a search engine would cut it. */
export function SearchPreview({ page }: { page: AuditPage }) {
  const { t } = useTranslation('audit');
  return (
    <View
      role="group"
      aria-label={t('preview.label')}
      className="gap-1 rounded-2xl border border-border p-3.5">
      <Text variant="caption" color="muted" numberOfLines={1}>
        {getBreadcrumb(page.url)}
      </Text>
      {page.title ? (
        <Text variant="button" color="accent">
          {truncateSnippet(page.title, TITLE_LENGTH.max)}
        </Text>
      ) : (
        <MissingText text={t('preview.noTitle', TITLE_LENGTH)} />
      )}
      {page.metaDescription ? (
        <Text variant="caption">
          {truncateSnippet(page.metaDescription, DESCRIPTION_LENGTH.max)}
        </Text>
      ) : (
        <MissingText text={t('preview.noDescription', DESCRIPTION_LENGTH)} />
      )}
    </View>
  );
}

function MissingText({ text }: { text: string }) {
  return (
    <View className="my-0.5 rounded-lg border border-dashed border-danger-mark px-2.5 py-1.5">
      <Text variant="caption" color="danger">
        {text}
      </Text>
    </View>
  );
}
