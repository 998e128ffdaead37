import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WebLink } from '~/components/audit/WebLink';
import { SeparatedRows } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { Text } from '~/components/ui/Text';
import { useCurrentLanguage, useFormatter } from '~/lib/i18n/useFormatter';
import { compareCanonicals, diagnoseUrl, type CanonicalState } from '~/lib/inspection/diagnosis';
import type { Inspection } from '~/lib/inspection/inspectionStore';
import { getDisplayUrl, getShortUrl } from '~/lib/urls/displayUrl';

/** What Google reported: the coverage state, the last crawl and the two canonicals. */
export function InspectionFacts({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation('inspection');
  const { formatDateTime } = useFormatter();
  const { url, status, language } = inspection;
  const { lastCrawlAtMs, crawledAs } = status;
  // Google's wording stays in the language that it was requested in.
  const coverageState = language === useCurrentLanguage() ? status.coverageState : null;
  const canonicalState = compareCanonicals(status);
  const crawlText =
    lastCrawlAtMs === null
      ? t('facts.neverCrawled')
      : [formatDateTime(lastCrawlAtMs), crawledAs && t(`facts.crawlers.${crawledAs}`)]
          .filter(Boolean)
          .join(' · ');

  return (
    <View className="rounded-2xl border border-border px-3.5">
      <SeparatedRows>
        <FactGroup>
          <Fact
            label={t('facts.coverage')}
            value={coverageState ?? t(`diagnoses.${diagnoseUrl(url, status)}.label`)}
          />
        </FactGroup>
        <FactGroup>
          <Fact label={t('facts.lastCrawl')} value={crawlText} />
        </FactGroup>
        {canonicalState && <Canonicals inspection={inspection} state={canonicalState} />}
      </SeparatedRows>
    </View>
  );
}

function Canonicals({ inspection, state }: { inspection: Inspection; state: CanonicalState }) {
  const { t } = useTranslation('inspection', { keyPrefix: 'canonical' });
  const { status } = inspection;

  function describeUrl(url: string | null): string {
    if (!url) return t('none');
    const shortUrl = getShortUrl(url, inspection.url);
    return shortUrl === '/' ? getDisplayUrl(url) : shortUrl;
  }

  return (
    <FactGroup>
      <Fact
        label={t('google')}
        value={describeUrl(status.googleCanonical)}
        url={status.verdict === 'indexed' ? null : status.googleCanonical}
      />
      <Fact label={t('declared')} value={describeUrl(status.userCanonical)} />
      <View className="items-start gap-1.5">
        {state === 'same' && <Chip label={t('match')} tone="success" icon={Check} />}
        {state === 'different' && (
          <Chip label={t('mismatch')} tone="warning" icon={TriangleAlert} />
        )}
        {state !== 'same' && (
          <Text variant="caption" color="muted">
            {t(`explanations.${state}`)}
          </Text>
        )}
      </View>
    </FactGroup>
  );
}

function FactGroup({ children }: { children: ReactNode }) {
  return <View className="gap-2 py-2.5">{children}</View>;
}

interface FactProps {
  label: string;
  value: string;
  /** Makes the value a link. */
  url?: string | null;
}

function Fact({ label, value, url }: FactProps) {
  if (url) return <WebLink url={url} label={value} overline={label} />;
  return (
    <View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </View>
  );
}
