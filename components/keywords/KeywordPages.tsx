import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeparatedRows, Separator } from '~/components/ui/Card';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { ListRow } from '~/components/ui/ListRow';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { Text } from '~/components/ui/Text';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { useKeywordPages } from '~/lib/keywords/useKeywordLookups';
import { useKeywordText } from '~/lib/keywords/useKeywordText';
import { useSearchText } from '~/lib/search/useSearchText';
import { getShortUrl } from '~/lib/urls/displayUrl';

export function KeywordPages({ link, keyword }: { link: PropertyLink; keyword: string }) {
  const { t } = useTranslation('keywords');
  const { formatMetric } = useSearchText();
  const { describeTraffic, describePosition } = useKeywordText();
  const { data: pages, errorCode, retry } = useKeywordPages(link, keyword);

  /** A page on another host or scheme than the top page keeps its whole URL. */
  function getPageName(url: string): string {
    const shortUrl = getShortUrl(url, pages?.[0]?.url ?? url);
    return shortUrl === '/' ? t('detail.homePage') : shortUrl;
  }

  return (
    <View>
      <Separator />
      <Text variant="title" role="heading" className="mt-3">
        {t('detail.pages')}
      </Text>
      {!pages && (
        <View className="-mx-4">
          {errorCode ? (
            <ErrorBanner errorCode={errorCode} onRetry={retry} />
          ) : (
            <ListSkeleton rowCount={2} />
          )}
        </View>
      )}
      {pages?.length === 0 && <Text color="muted">{t('detail.noPages')}</Text>}
      <SeparatedRows>
        {pages?.map((page) => (
          <ListRow
            key={page.url}
            title={getPageName(page.url)}
            subtitle={describeTraffic(page)}
            trailing={
              <Text variant="strong" aria-label={describePosition(page.position)}>
                {formatMetric('position', page.position)}
              </Text>
            }
          />
        ))}
      </SeparatedRows>
    </View>
  );
}
