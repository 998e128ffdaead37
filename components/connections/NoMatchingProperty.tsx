import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { useSite } from '~/contexts/SiteContext';
import type { Engine } from '~/contracts/engine';
import { getDisplayDomain } from '~/lib/sites/parseDomain';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

interface NoMatchingPropertyProps {
  engine: Engine;
  isChecking: boolean;
  onCheck: () => void;
}

export function NoMatchingProperty({ engine, isChecking, onCheck }: NoMatchingPropertyProps) {
  const { t } = useTranslation('connections');
  const site = useSite();
  const message = t('picker.noMatch.message', {
    domain: addBreakPoints(getDisplayDomain(site.domain)),
    service: t(`services.${engine}`),
  });
  return (
    <EmptyState icon={SearchX} title={t('picker.noMatch.title')} message={message}>
      {engine === 'google' && (
        <Button
          label={t('card.setupGuide')}
          onPress={() => router.replace(`/sites/${site.id}/setup-guide`)}
        />
      )}
      <Button
        label={t('picker.noMatch.useAnotherAccount')}
        variant={engine === 'google' ? 'secondary' : 'primary'}
        onPress={() => router.replace(`/connect?siteId=${site.id}&engine=${engine}`)}
      />
      <Button
        label={t('picker.noMatch.checkAgain')}
        variant="link"
        size="compact"
        isLoading={isChecking}
        onPress={onCheck}
      />
    </EmptyState>
  );
}
