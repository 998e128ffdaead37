import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/ui/Chip';
import type { Site } from '~/lib/sites/site';
import { getSslTaskKey } from '~/lib/ssl/checkSites';
import type { SslCheck } from '~/lib/ssl/sslCheckStore';
import { useTaskState } from '~/lib/tasks/useTaskState';

import { SslSheet } from './SslSheet';
import { useSslAppearance } from './useSslAppearance';

interface SslBadgeProps {
  site: Site;
  check: SslCheck | null;
}

export function SslBadge({ site, check }: SslBadgeProps) {
  const { t } = useTranslation('ssl');
  const isChecking = useTaskState(getSslTaskKey(site)).status === 'running';
  const { icon, tone, badge, title } = useSslAppearance(check, isChecking);
  // Null until the first press, so that a long list of sites mounts no sheets.
  const [isSheetOpen, setIsSheetOpen] = useState<boolean | null>(null);

  return (
    <>
      <Chip
        label={badge}
        icon={icon}
        tone={tone}
        accessibilityLabel={t('badgeLabel', { status: title })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen !== null && (
        <SslSheet
          site={site}
          check={check}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
