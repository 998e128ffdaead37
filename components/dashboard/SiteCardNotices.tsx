import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useIsSiteReadOnly } from '~/contexts/EntitlementContext';
import type { PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import type { SiteSummary } from '~/lib/dashboard/siteSummary';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useLinkErrorCode } from '~/lib/search/useRefreshStatus';

/** What the card's figures cannot show: why the site needs attention, and why they are not current. */
export function SiteCardNotices({
  summary: { site, links, figures, actions },
}: {
  summary: SiteSummary;
}) {
  const { t } = useTranslation('dashboard');
  const { formatDayRange } = useFormatter();
  const isReadOnly = useIsSiteReadOnly(site.id);
  const addRange = (text: string) =>
    figures ? `${text} · ${formatDayRange(figures.week.current.range)}` : text;

  return (
    <>
      {actions.some(({ kind }) => kind === 'indexingBlocked') && (
        <Notice icon={Ban} color="danger" text={t('card.blocked')} />
      )}
      {actions.some(({ kind }) => kind === 'trafficDrop') && (
        <Notice icon={TrendingDown} color="danger" text={t('card.realDrop')} />
      )}
      {isReadOnly && <Notice icon={Lock} color="muted" text={addRange(t('card.readOnly'))} />}
      {!isReadOnly && figures?.isStale && (
        <Notice icon={Unplug} color="muted" text={addRange(t('card.stale'))} />
      )}
      {!isReadOnly && links.map((link) => <LinkNotice key={link.engine} link={link} />)}
    </>
  );
}

function LinkNotice({ link }: { link: PropertyLinkWithStatus }) {
  const { t } = useTranslation(['dashboard', 'search', 'errors', 'common']);
  const errorCode = useLinkErrorCode(link);
  const engine = t(`common:engines.${link.engine}`);
  if (link.status !== 'active') {
    return <Notice icon={Unplug} color="warning" text={t('card.needsReconnect', { engine })} />;
  }
  if (!errorCode) return null;
  const text = t('search:engineError', { engine, error: t(`errors:${errorCode}.title`) });
  return <Notice icon={CircleAlert} color="warning" text={text} />;
}

interface NoticeProps {
  icon: IconComponent;
  color: 'muted' | 'warning' | 'danger';
  text: string;
}

function Notice({ icon, color, text }: NoticeProps) {
  return (
    <View className="flex-row items-center gap-2 rounded-tile bg-background px-3 py-2">
      <Icon icon={icon} size={15} color={color} strokeWidth={2.4} />
      <Text variant="caption" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
