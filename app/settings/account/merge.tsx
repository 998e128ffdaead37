import Image from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';

import { AccountAddressRow } from '~/components/account/AccountAddressRow';
import { SiteAvatar } from '~/components/sites/SiteAvatar';
import { Button } from '~/components/ui/Button';
import { ListCard } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import { useSignOut } from '~/lib/account/useSignOut';
import { useTurnOnSync } from '~/lib/account/useTurnOnSync';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { readReportSettings } from '~/lib/report/reportSettingsStore';
import { getSiteName, getSiteSubtitle } from '~/lib/sites/siteName';
import { listSites } from '~/lib/sites/siteStore';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

const MAX_LISTED_SITE_COUNT = 3;

export default function MergeAccountScreen() {
  const { t } = useTranslation('account');
  const sites = useDatabaseQuery(['sites'], listSites) ?? [];
  const reportSettings = useDatabaseQuery(['reportSettings'], readReportSettings);
  const turnOnSync = useTurnOnSync();
  const signOut = useSignOut();
  const hiddenSiteCount = sites.length - MAX_LISTED_SITE_COUNT;

  return (
    <Screen
      title={t('merge.title')}
      hero={<Hero headline={t('merge.headline')} caption={t('merge.caption')} />}
      footer={
        <>
          <Button
            label={t('merge.confirm')}
            isLoading={turnOnSync.isPending}
            onPress={() => turnOnSync.mutate({ hasMergeConsent: true })}
          />
          <Button
            label={t('merge.cancel')}
            variant="plain"
            size="compact"
            onPress={signOut.mutate}
          />
        </>
      }>
      <ListCard>
        <AccountAddressRow label={t('merge.destination')} />
        {sites.slice(0, MAX_LISTED_SITE_COUNT).map((site) => (
          <ListRow
            key={site.id}
            title={addBreakPoints(getSiteName(site))}
            subtitle={getSiteSubtitle(site)}
            leading={<SiteAvatar {...site} />}
          />
        ))}
        {hiddenSiteCount > 0 && (
          <ListRow title={t('merge.moreSites', { count: hiddenSiteCount })} titleColor="muted" />
        )}
        {reportSettings?.logo ? (
          <ListRow title={t('merge.logo')} leading={<IconTile icon={Image} />} />
        ) : null}
      </ListCard>
      <Text variant="caption" color="muted" className="px-1">
        {t('merge.note')}
      </Text>
      <Text variant="caption" color="muted" className="px-1">
        {t('merge.alternative')}
      </Text>
    </Screen>
  );
}
