import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

export const SEVERITY_ICONS = { pass: Check, warn: TriangleAlert, fail: X } as const;
