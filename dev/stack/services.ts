import { fetchBundle } from '~/dev/browser/previewBundle';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '~/dev/ports';
import { startProviderServer } from '~/dev/providers/server';
import { startSpeedServer } from '~/dev/speed/server';
import { startFixtureWebsites } from '~/dev/websites/server';

import { startInBackground } from './childProcess';
import type { DevService } from './devService';
import { watchFunctionsBundle } from './functionsBundle';
import { startOAuthRelay } from './oauthRelay';
import { requireProgram } from './prerequisites';
import { closeOnExit } from './runCommand';

const EMULATOR_ENV = { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120' };

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const EXPO_START_ARGS = ['start', 'dev', '--port', String(PORTS.metro)];

const emulators: DevService = {
  name: 'the Firebase emulators',
  ports: [PORTS.auth, PORTS.firestore, PORTS.functions],
  async start() {
    requireProgram('java');
    const command = requireProgram('firebase');
    await watchFunctionsBundle();
    await startInBackground({
      command,
      args: [
        'emulators:start',
        '--only=auth,firestore,functions',
        '--config=firebase.dev.json',
        `--project=${PROJECT_ID}`,
      ],
      env: EMULATOR_ENV,
      logFileName: 'emulators.log',
      readyText: 'All emulators ready',
    });
  },
};

const standIns: DevService = {
  name: 'the stand-in servers',
  ports: [PORTS.oauthRelay, PORTS.providers, PORTS.speed, PORTS.websitesHttp, PORTS.websitesHttps],
  async start() {
    closeOnExit(await startProviderServer({ port: PORTS.providers, host: LOOPBACK_HOST }));
    closeOnExit(await startSpeedServer({ port: PORTS.speed, host: LOOPBACK_HOST }));
    closeOnExit(await startOAuthRelay());
    closeOnExit(await startFixtureWebsites());
  },
};

export const BACKEND_SERVICES = [emulators, standIns];

/** Metro without its terminal interface, for the commands that drive the browser preview. */
export const METRO_SERVICE: DevService = {
  name: 'Metro',
  ports: [PORTS.metro],
  async start() {
    await startInBackground({
      command: 'expo',
      args: [...EXPO_START_ARGS, '--localhost'],
      env: { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: '1' },
      logFileName: 'metro.log',
      readyText: 'Waiting on',
    });
    // Starts the first bundle ahead of the first page, whose own request reports a failure.
    fetchBundle().catch(() => undefined);
  },
};
