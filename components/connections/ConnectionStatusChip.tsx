import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/ui/Chip';
import type { ConnectionStatus } from '~/lib/connections/connectionStore';

export function ConnectionStatusChip({ status }: { status: ConnectionStatus }) {
  const { t } = useTranslation('connections');
  const label = t(`status.${status}`);
  if (status === 'active') return <Chip label={label} tone="success" icon={Check} />;
  return <Chip label={label} tone="warning" icon={TriangleAlert} />;
}
