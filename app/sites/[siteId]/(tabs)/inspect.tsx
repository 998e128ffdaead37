import { useIsFocused, useNavigation, useRoute } from 'expo-router';
import { z } from 'zod/v3';

import { ReconnectBanner } from '~/components/connections/ReconnectBanner';
import { InspectionError } from '~/components/inspection/InspectionError';
import { InspectionForm } from '~/components/inspection/InspectionForm';
import { InspectionHero } from '~/components/inspection/InspectionHero';
import { InspectionSheet } from '~/components/inspection/InspectionSheet';
import { InspectionSkeleton } from '~/components/inspection/InspectionSkeleton';
import { NoGoogleCard } from '~/components/inspection/NoGoogleCard';
import { HistoryList, SuggestionList } from '~/components/inspection/PageLists';
import { RunNotice } from '~/components/sites/RunNotice';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { useSite } from '~/contexts/SiteContext';
import { isReconnectError } from '~/lib/connections/callWithCredentials';
import { useInspections } from '~/lib/inspection/useInspections';

const paramsSchema = z.object({ url: z.string() });

export default function InspectScreen() {
  // A change of domain drops the result that an open sheet is waiting for, so the tab starts over.
  return <InspectTab key={useSite().domain} />;
}

function InspectTab() {
  const site = useSite();
  const isFocused = useIsFocused();
  const navigation = useNavigation<{ setParams(params: { url: undefined }): void }>();
  // `useLocalSearchParams` decodes a second time, which would turn the URL's `%26` into `&`.
  const incomingUrl = paramsSchema.safeParse(useRoute().params).data?.url;
  const { overview, canInspect, inspectUrl, request, openUrl, openState, setOpenUrl } =
    useInspections();

  if (!overview) {
    return (
      <ScrollBody>
        <InspectionSkeleton />
      </ScrollBody>
    );
  }

  const { link, homeUrl, pages } = overview;
  const errorCode = !openUrl && request.state.status === 'failed' ? request.state.errorCode : null;
  return (
    <ScrollBody
      hero={
        <InspectionHero pages={pages}>
          <RunNotice />
          <ReconnectBanner siteId={site.id} />
          {canInspect && errorCode && !isReconnectError(errorCode) && (
            <InspectionError errorCode={errorCode} onRetry={() => inspectUrl(request.url)} />
          )}
        </InspectionHero>
      }>
      {link ? (
        <InspectionForm
          scope={{ propertyId: link.propertyId, homeUrl }}
          incomingUrl={isFocused ? incomingUrl : undefined}
          onIncomingUrlHandled={() => navigation.setParams({ url: undefined })}
          isDisabled={!canInspect}
          isRunning={request.state.status === 'running'}
          onSubmit={inspectUrl}
        />
      ) : (
        <NoGoogleCard />
      )}
      <HistoryList overview={overview} onSelect={setOpenUrl} />
      {canInspect && <SuggestionList overview={overview} onSelect={inspectUrl} />}
      <InspectionSheet
        url={isFocused ? openUrl : null}
        page={pages.find((page) => page.latest.url === openUrl)}
        taskState={openState}
        canInspect={canInspect}
        onInspect={inspectUrl}
        onClose={() => setOpenUrl(null)}
      />
    </ScrollBody>
  );
}
