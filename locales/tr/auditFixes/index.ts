import type english from '../../en/auditFixes';
import type { Translation } from '../../translation';
import canonical from './canonical';
import causes from './causes';
import content from './content';
import https from './https';
import links from './links';
import robots from './robots';
import sitemap from './sitemap';
import snippet from './snippet';

export default {
  reasons: {
    ...snippet.reasons,
    ...content.reasons,
    ...canonical.reasons,
    ...robots.reasons,
    ...sitemap.reasons,
    ...links.reasons,
    ...https.reasons,
  },
  guides: {
    ...snippet.guides,
    ...content.guides,
    ...canonical.guides,
    ...robots.guides,
    ...sitemap.guides,
    ...links.guides,
    ...https.guides,
    ...causes.guides,
  },
} satisfies Translation<typeof english>;
