import { useState } from 'react';

import { CompetitorsEntryCard } from '~/components/competitors/CompetitorsEntryCard';
import { RunNotice } from '~/components/sites/RunNotice';
import { SpeedResults } from '~/components/speed/SpeedResults';
import { SpeedSkeleton } from '~/components/speed/SpeedSkeleton';
import { StrategySwitch } from '~/components/speed/StrategySwitch';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { Hero } from '~/components/ui/Hero';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { useSite } from '~/contexts/SiteContext';
import type { Strategy } from '~/contracts/speed';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { listSpeedRuns } from '~/lib/speed/speedRunStore';
import { useSpeedTest } from '~/lib/speed/useSpeedTest';
import { useRunBlocker } from '~/lib/tasks/useRunBlocker';

export default function SpeedScreen() {
  const site = useSite();
  // Both strategies are read at once, so that the switch shows no skeleton.
  const runs = useDatabaseQuery(['speedRuns', site.id], async (database) => ({
    mobile: await listSpeedRuns(database, site.id, 'mobile'),
    desktop: await listSpeedRuns(database, site.id, 'desktop'),
  }));
  const [strategy, setStrategy] = useState<Strategy>('mobile');
  const test = useSpeedTest(site, strategy);
  const isRunDisabled = useRunBlocker() !== null;

  return (
    <ScrollBody
      hero={
        <Hero>
          <StrategySwitch value={strategy} onChange={setStrategy} />
          <RunNotice />
          {test.state.status === 'failed' && !isRunDisabled && (
            <ErrorBanner errorCode={test.state.errorCode} onRetry={test.start} />
          )}
        </Hero>
      }>
      {runs ? (
        <>
          <SpeedResults runs={runs[strategy]} test={test} isRunDisabled={isRunDisabled} />
          <CompetitorsEntryCard />
        </>
      ) : (
        <SpeedSkeleton />
      )}
    </ScrollBody>
  );
}
