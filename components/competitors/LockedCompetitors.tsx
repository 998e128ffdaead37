import { useTranslation } from 'react-i18next';

import { BrandScreen } from '~/components/ui/BrandScreen';
import { Button } from '~/components/ui/Button';
import { BackButton } from '~/components/ui/HeaderBar';
import { openPaywall } from '~/lib/billing/openPaywall';

import { BenefitList } from './BenefitList';
import { Podium } from './Podium';

export function LockedCompetitors() {
  const { t } = useTranslation('competitors');
  return (
    <BrandScreen
      topBar={<BackButton />}
      illustration={<Podium />}
      headline={t('locked.headline')}
      message={t('locked.message')}
      footer={<Button label={t('locked.action')} onPress={() => openPaywall('competitors')} />}>
      <BenefitList />
    </BrandScreen>
  );
}
