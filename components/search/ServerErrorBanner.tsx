import { ErrorBanner } from '~/components/ui/ErrorBanner';
import type { PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import { useServerErrorCode } from '~/lib/search/useRefreshStatus';

interface ServerErrorBannerProps {
  links: readonly PropertyLinkWithStatus[];
  onRetry: () => void;
}

/** One banner for a failure that is no engine's fault, however many of `links` it stopped. */
export function ServerErrorBanner({ links, onRetry }: ServerErrorBannerProps) {
  const errorCode = useServerErrorCode(links);
  return errorCode && <ErrorBanner errorCode={errorCode} onRetry={onRetry} />;
}
