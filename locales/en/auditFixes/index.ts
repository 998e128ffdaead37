import canonical from './canonical';
import causes from './causes';
import content from './content';
import https from './https';
import links from './links';
import robots from './robots';
import sitemap from './sitemap';
import snippet from './snippet';

/**
 * A reason words one problem. A guide holds each platform's steps for a group of reasons, with the
 * reason's `action` in place of `{{action}}`, and a `note` where the platform limits the owner.
 */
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
};
