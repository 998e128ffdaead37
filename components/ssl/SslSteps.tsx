import { useTranslation } from 'react-i18next';

import { InstructionList } from '~/components/audit/InstructionList';
import { useRuntime } from '~/contexts/RuntimeContext';
import type { Platform } from '~/contracts/platform';
import { getFix } from '~/lib/audit/fixes';
import type { SslCheck } from '~/lib/ssl/sslCheckStore';
import { getSslStatus } from '~/lib/ssl/sslStatus';
import { FIX_REASON_BY_SSL_STATE } from '~/lib/ssl/sslText';

interface SslStepsProps {
  check: SslCheck;
  platform: Platform;
}

/** What to do about the check's result; nothing when all is well. */
export function SslSteps({ check, platform }: SslStepsProps) {
  const { t } = useTranslation('ssl');
  const { t: tAudit } = useTranslation('audit');
  const { state } = getSslStatus(check, useRuntime().clock.getTimeMs());
  if (state === 'valid') return null;

  const reason = FIX_REASON_BY_SSL_STATE[state];
  if (reason) return <InstructionList {...getFix(tAudit, reason, platform)} />;

  const isDnsProblem =
    check.fetchError === 'hostNotFound' || check.fetchError === 'addressNotPublic';
  const steps = t(`availabilitySteps.${isDnsProblem ? 'domain' : 'server'}`, {
    returnObjects: true,
  });
  return <InstructionList title={t('whatToDo')} steps={steps} />;
}
