import { KeywordsTab } from '~/components/keywords/KeywordsTab';
import { useSite } from '~/contexts/SiteContext';

export default function KeywordsScreen() {
  return <KeywordsTab siteId={useSite().id} />;
}
