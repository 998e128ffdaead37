import { PORTS } from '../ports';
import { findFixtureWebsite } from './fixtureWebsites';
import { startWebsiteServer } from './websiteServer';

export function startFixtureWebsites() {
  return startWebsiteServer({
    findWebsite: findFixtureWebsite,
    ports: { http: PORTS.websitesHttp, https: PORTS.websitesHttps },
  });
}
