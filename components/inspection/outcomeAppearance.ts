import Check from 'lucide-react-native/icons/check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';

import type { IconComponent } from '~/components/ui/Icon';
import type { IndexOutcome } from '~/lib/inspection/diagnosis';
import type { Tone } from '~/lib/theme/tone';

export const OUTCOME_APPEARANCES: Record<IndexOutcome, { icon: IconComponent; tone: Tone }> = {
  indexed: { icon: Check, tone: 'success' },
  elsewhere: { icon: CornerUpRight, tone: 'neutral' },
  excluded: { icon: EyeOff, tone: 'warning' },
  error: { icon: X, tone: 'danger' },
  unknown: { icon: CircleHelp, tone: 'neutral' },
};
