import { createEmitter } from '~/lib/emitter';
import type { NetworkStatus } from '~/lib/services/services';

interface SwitchableNetwork extends NetworkStatus {
  setOnline(isOnline: boolean): void;
}

/** Reports offline when switched off, or when `deviceNetwork` does. */
export function createSwitchableNetwork(deviceNetwork?: NetworkStatus): SwitchableNetwork {
  const changes = createEmitter();
  let isSwitchedOn = true;
  deviceNetwork?.subscribe(changes.emit);

  return {
    isOnline: () => isSwitchedOn && (deviceNetwork?.isOnline() ?? true),
    subscribe: changes.subscribe,
    setOnline(isOnline) {
      isSwitchedOn = isOnline;
      changes.emit();
    },
  };
}
