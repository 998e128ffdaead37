import AlignLeft from 'lucide-react-native/icons/text-align-start';
import Bot from 'lucide-react-native/icons/bot';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Image from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Network from 'lucide-react-native/icons/network';
import Signpost from 'lucide-react-native/icons/signpost';
import Type from 'lucide-react-native/icons/type';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { EmptyState } from '~/components/ui/EmptyState';
import type { IconComponent } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { AUDIT_CHECKS, MAX_LINK_COUNT, type AuditCheck } from '~/contracts/audit';

import { AuditRunControl } from './AuditRunControl';

const CHECK_ICONS: Record<AuditCheck, IconComponent> = {
  title: Type,
  meta: AlignLeft,
  headings: Heading1,
  alt: Image,
  canonical: Signpost,
  robots: Bot,
  sitemap: Network,
  brokenLinks: Unlink,
  https: Lock,
};

/** The Audit tab before the site's first run. */
export function AuditIntroduction() {
  const { t } = useTranslation('audit');
  return (
    <>
      <EmptyState
        icon={ListChecks}
        title={t('firstRun.title')}
        message={t('firstRun.message', { count: MAX_LINK_COUNT })}>
        <AuditRunControl />
      </EmptyState>
      <SectionHeader title={t('firstRun.checks')} />
      <ListCard>
        {AUDIT_CHECKS.map((check) => (
          <ListRow
            key={check}
            leading={<IconTile icon={CHECK_ICONS[check]} />}
            title={t(`checks.${check}.name`)}
            subtitle={t(`checks.${check}.question`)}
          />
        ))}
      </ListCard>
    </>
  );
}
