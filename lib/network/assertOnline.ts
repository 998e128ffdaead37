import { AppError } from '~/contracts/errors';
import type { NetworkStatus } from '~/lib/services/services';

/** `serviceName` completes the error message "Cannot reach …". */
export function assertOnline(network: NetworkStatus, serviceName: string): void {
  if (network.isOnline()) return;
  throw new AppError('offline', `Cannot reach ${serviceName}: the device is offline.`);
}
