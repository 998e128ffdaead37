import Minus from 'lucide-react-native/icons/minus';

import { IconTile } from '~/components/ui/IconTile';
import type { Severity } from '~/contracts/audit';
import { SEVERITY_TONES } from '~/lib/audit/findings';

import { SEVERITY_ICONS } from './severityIcons';

/** A null severity marks something that was not checked. */
export function SeverityTile({ severity }: { severity: Severity | null }) {
  if (severity === null) return <IconTile icon={Minus} tone="neutral" />;
  return <IconTile icon={SEVERITY_ICONS[severity]} tone={SEVERITY_TONES[severity]} />;
}
