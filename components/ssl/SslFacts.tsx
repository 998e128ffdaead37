import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeparatedRows } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { getDisplayDomain } from '~/lib/sites/parseDomain';
import type { Site } from '~/lib/sites/site';
import type { SslCheck } from '~/lib/ssl/sslCheckStore';
import { getSslStatus } from '~/lib/ssl/sslStatus';

export function SslFacts({ site, check }: { site: Site; check: SslCheck }) {
  const { t } = useTranslation('ssl');
  const { formatDate, formatTimestamp } = useFormatter();
  const nowMs = useRuntime().clock.getTimeMs();
  const { httpStatus, certExpiresAtMs, certIssuer, checkedAtMs } = check;
  const { daysLeft } = getSslStatus(check, nowMs);

  return (
    <View className="rounded-2xl border border-border px-3.5">
      <SeparatedRows>
        <Fact label={t('facts.domain')} value={getDisplayDomain(site.domain)} />
        {httpStatus !== null && (
          <Fact label={t('facts.response')} value={t('facts.responded', { status: httpStatus })} />
        )}
        {certExpiresAtMs !== null && (
          <Fact
            label={t(daysLeft > 0 ? 'facts.validUntil' : 'facts.expiredOn')}
            value={formatDate(certExpiresAtMs)}
          />
        )}
        {certIssuer ? <Fact label={t('facts.issuer')} value={certIssuer} /> : null}
        <Fact label={t('facts.checkedAt')} value={formatTimestamp(checkedAtMs, nowMs)} />
      </SeparatedRows>
    </View>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-2 py-2.5">
      <Text color="muted">{label}</Text>
      <Text variant="label" className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
