import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { useSite } from '~/contexts/SiteContext';
import type { Connection } from '~/lib/connections/connectionStore';
import { getDisplayDomain } from '~/lib/sites/parseDomain';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

import { SwitchAccountButton } from './SwitchAccountButton';

interface NoMatchingPropertyProps {
  connection: Connection;
  isChecking: boolean;
  onCheck: () => void;
}

export function NoMatchingProperty({ connection, isChecking, onCheck }: NoMatchingPropertyProps) {
  const { t } = useTranslation('connections');
  const site = useSite();
  const { engine } = connection;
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
      <SwitchAccountButton
        connection={connection}
        purpose={{ siteId: site.id }}
        variant={engine === 'google' ? 'secondary' : 'primary'}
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
