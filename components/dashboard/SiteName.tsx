import { Text } from '~/components/ui/Text';
import type { Site } from '~/lib/sites/site';
import { getSiteName } from '~/lib/sites/siteName';
import { addBreakPoints } from '~/lib/text/addBreakPoints';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

/** Shares its row with controls, so on a narrow screen even a short domain has to wrap. */
export function SiteName({ site, variant }: { site: Site; variant: 'title' | 'label' }) {
  const isCompact = useIsCompactLayout();
  return (
    <Text variant={variant} numberOfLines={2}>
      {addBreakPoints(getSiteName(site), isCompact ? 0 : undefined)}
    </Text>
  );
}
