import account from './account';
import audit from './audit';
import auditFixes from './auditFixes';
import billing from './billing';
import common from './common';
import competitors from './competitors';
import connections from './connections';
import dashboard from './dashboard';
import errors from './errors';
import insights from './insights';
import inspection from './inspection';
import keywords from './keywords';
import legal from './legal';
import onboarding from './onboarding';
import report from './report';
import runs from './runs';
import search from './search';
import settings from './settings';
import setupGuide from './setupGuide';
import sites from './sites';
import speed from './speed';
import ssl from './ssl';
import sync from './sync';

export default {
  account,
  audit,
  auditFixes,
  billing,
  common,
  competitors,
  connections,
  dashboard,
  errors,
  insights,
  inspection,
  keywords,
  legal,
  onboarding,
  report,
  runs,
  search,
  settings,
  setupGuide,
  sites,
  speed,
  ssl,
  sync,
};
