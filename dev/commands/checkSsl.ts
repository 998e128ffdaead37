import { checkSsl } from '~/functions/src/ssl/checkSsl';

import { runUrlCommand } from '../websites/urlCommand';

void runUrlCommand('check:ssl', checkSsl);
