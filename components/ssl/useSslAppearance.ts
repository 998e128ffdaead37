import CloudOff from 'lucide-react-native/icons/cloud-off';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '~/components/ui/Icon';
import { useRuntime } from '~/contexts/RuntimeContext';
import { SEVERITY_TONES } from '~/lib/audit/findings';
import type { SslCheck } from '~/lib/ssl/sslCheckStore';
import { getSslStatus } from '~/lib/ssl/sslStatus';
import { describeSslCheck } from '~/lib/ssl/sslText';
import type { Tone } from '~/lib/theme/tone';

const SHIELD_ICONS = { pass: ShieldCheck, warn: ShieldAlert, fail: ShieldX };

interface SslAppearance {
  icon: IconComponent;
  tone: Tone;
  badge: string;
  title: string;
  message: string;
}

/** A stored check stays on show while a new one runs. */
export function useSslAppearance(check: SslCheck | null, isChecking: boolean): SslAppearance {
  const { t } = useTranslation('ssl');
  const nowMs = useRuntime().clock.getTimeMs();
  if (!check) {
    const state = isChecking ? 'checking' : 'unchecked';
    return {
      icon: Shield,
      tone: 'neutral',
      badge: t(`${state}.badge`),
      title: t(`${state}.title`),
      message: t('unchecked.message'),
    };
  }
  const { state, severity } = getSslStatus(check, nowMs);
  return {
    icon: state === 'unreachable' ? CloudOff : SHIELD_ICONS[severity],
    tone: SEVERITY_TONES[severity],
    ...describeSslCheck(t, check, nowMs),
  };
}
