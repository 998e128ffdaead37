import { getServiceUrl } from '~/dev/ports';
import { SPEED_API_KEY } from '~/dev/speed/client';
import { SPEED_TIMEOUTS, type SpeedDependencies } from '~/functions/src/speedFunctions';

export function createDevSpeedDependencies(serverUrl = getServiceUrl('speed')): SpeedDependencies {
  return {
    ...SPEED_TIMEOUTS,
    pageSpeedBaseUrl: `${serverUrl}/pagespeedonline/v5`,
    cruxBaseUrl: `${serverUrl}/v1`,
    getApiKey: () => SPEED_API_KEY,
    secrets: [],
  };
}
