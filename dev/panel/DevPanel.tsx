import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useMutation } from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useRuntime } from '~/contexts/RuntimeContext';
import type { FakeOutcome, FakeTier } from '~/dev/billing/fakeBilling';
import { getProviderAccount, type ProviderFault } from '~/dev/providers/client';
import type { DevServices } from '~/dev/services/devServices';
import { getSpeedMode, setSpeedMode } from '~/dev/speed/client';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { useIsOnline } from '~/lib/network/useIsOnline';

import { FaultSwitchGroup } from './FaultSwitchGroup';
import { loadSampleSites } from './loadSampleSites';
import { SwitchGroup } from './SwitchGroup';

type EngineMode = ProviderFault | 'normal';

const TIER_LABELS = { free: 'Free', pro: 'Pro', expired: 'Lapsed' };
const NETWORK_LABELS = { online: 'Online', offline: 'Offline' };
const SPEED_LABELS = { normal: 'Normal', slow: 'Slow', quota: 'Quota' };
const ENGINE_LABELS = {
  ...SPEED_LABELS,
  revoked: 'Expired token',
  noAccess: 'No access',
  serverError: 'Server error',
};
const OUTCOME_LABELS = {
  succeed: 'Succeeds',
  fail: 'Fails',
  cancel: 'Cancelled',
  unavailable: 'No store',
};

/** The panel sets the same fault on all engines, so one of them tells it. */
async function getEngineMode(): Promise<EngineMode> {
  return (await getProviderAccount().getFault('google')) ?? 'normal';
}

function setEngineMode(mode: EngineMode): Promise<void> {
  return getProviderAccount().setFault(mode === 'normal' ? null : mode);
}

/** Loads sample data and switches the stand-ins' behaviour. Only the dev entry mounts it. */
export function DevPanel({ services: { billing, network } }: { services: DevServices }) {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const readStoreState = () => ({ tier: billing.getTier(), outcome: billing.getOutcome() });
  const [storeState, setStoreState] = useState(readStoreState);

  function openPanel() {
    setStoreState(readStoreState());
    setIsOpen(true);
  }

  async function changeTier(tier: FakeTier) {
    billing.setTier(tier);
    setStoreState(readStoreState());
    await verifyEntitlement(runtime);
  }

  function changeOutcome(outcome: FakeOutcome) {
    billing.setOutcome(outcome);
    setStoreState(readStoreState());
  }

  const loadSamples = useMutation({
    mutationFn: () => changeTier('pro').then(() => loadSampleSites(runtime)),
    onSuccess: () => setIsOpen(false),
  });

  return (
    <>
      <View className="absolute right-0 top-1/2 opacity-40">
        <IconButton
          icon={FlaskConical}
          variant="primary"
          accessibilityLabel="Dev panel"
          onPress={openPanel}
        />
      </View>
      <BottomSheetModalProvider>
        <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Dev panel">
          <Button
            label="Load sample sites"
            isLoading={loadSamples.isPending}
            onPress={loadSamples.mutate}
          />
          <Text variant="caption" color="muted">
            Turns Pro on, connects Google and adds seven sites.
          </Text>
          <SwitchGroup
            title="Subscription"
            labels={TIER_LABELS}
            value={storeState.tier}
            onChange={changeTier}
          />
          <SwitchGroup
            title="Purchase"
            labels={OUTCOME_LABELS}
            value={storeState.outcome}
            onChange={changeOutcome}
          />
          <SwitchGroup
            title="Network"
            labels={NETWORK_LABELS}
            value={isOnline ? 'online' : 'offline'}
            onChange={(state) => network.setOnline(state === 'online')}
          />
          <FaultSwitchGroup
            title="Search engines"
            labels={ENGINE_LABELS}
            getValue={getEngineMode}
            setValue={setEngineMode}
          />
          <FaultSwitchGroup
            title="PageSpeed"
            labels={SPEED_LABELS}
            getValue={getSpeedMode}
            setValue={setSpeedMode}
          />
          <Text variant="caption" color="muted">
            A fault shows at the next refresh, and stays on the server until you press Normal.
          </Text>
        </Sheet>
      </BottomSheetModalProvider>
    </>
  );
}
