import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { useSite } from '~/contexts/SiteContext';
import type { Connection } from '~/lib/connections/connectionStore';
import { useReconnect } from '~/lib/connections/useConnectFlow';
import { usePropertyLinks } from '~/lib/connections/useConnections';
import { getDisplayDomain } from '~/lib/sites/parseDomain';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

interface NoMatchingPropertyProps {
  connection: Connection;
  isChecking: boolean;
  onCheck: () => void;
}

export function NoMatchingProperty({ connection, isChecking, onCheck }: NoMatchingPropertyProps) {
  const { t } = useTranslation('connections');
  const site = useSite();
  const { engine } = connection;
  const { isPro } = useEntitlement();
  const { reconnect, isReconnecting } = useReconnect(connection);
  const isUnused = usePropertyLinks()?.every(({ connectionId }) => connectionId !== connection.id);
  const message = t('picker.noMatch.message', {
    domain: addBreakPoints(getDisplayDomain(site.domain)),
    service: t(`services.${engine}`),
  });

  // The free tier has one connection, so a sign-in with the wrong account is replaced, not joined.
  function switchAccount() {
    if (!isPro && isUnused) reconnect();
    else router.replace(`/connect?siteId=${site.id}&engine=${engine}`);
  }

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
        isLoading={isReconnecting}
        onPress={switchAccount}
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
