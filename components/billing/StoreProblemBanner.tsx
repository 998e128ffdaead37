import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import type { StoreProblem } from '~/lib/billing/useStore';

export function StoreProblemBanner({ problem }: { problem: StoreProblem }) {
  const { t } = useTranslation('billing');

  if (problem === 'cancelled' || problem === 'nothingToRestore') {
    return <Banner icon={Info} title={t(`${problem}.title`)} message={t(`${problem}.message`)} />;
  }
  return <ErrorBanner errorCode={problem} />;
}
