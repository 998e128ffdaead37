import { auditSite } from '~/functions/src/audit/auditSite';

import { runUrlCommand } from '../websites/urlCommand';

void runUrlCommand('audit:url', auditSite);
