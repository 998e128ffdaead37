import path from 'node:path';
import { parseArgs } from 'node:util';

import { seedTestLogins } from '~/dev/accounts/seedTestLogins';
import { TEST_LOGINS } from '~/dev/accounts/testLogins';
import { LOOPBACK_HOST, PORTS } from '~/dev/ports';
import { getProviderAccount } from '~/dev/providers/client';
import { runInForeground } from '~/dev/stack/childProcess';
import { assertPortsAreFree, waitForPort } from '~/dev/stack/devService';
import { findLanAddress, forwardPort } from '~/dev/stack/lan';
import { LOG_DIRECTORY } from '~/dev/stack/paths';
import { runCommand, startServices } from '~/dev/stack/runCommand';
import { BACKEND_SERVICES, EXPO_ENV, EXPO_START_ARGS, METRO_SERVICE } from '~/dev/stack/services';

const DEVICE_PORTS = [
  PORTS.auth,
  PORTS.firestore,
  PORTS.functions,
  PORTS.providers,
  PORTS.speed,
  PORTS.oauthRelay,
];

function printInstructions(host: string): void {
  const phoneHint =
    host === LOOPBACK_HOST
      ? 'press i for the iOS simulator; for a phone or Android: npm run dev -- --lan'
      : `scan the QR code, or open exp://${host}:${PORTS.metro}`;
  const logins = TEST_LOGINS.map(({ email, password }) => `${email} / ${password}`);
  console.log(`
Sitepano is ready. Ctrl-C stops everything.

  Browser preview  http://localhost:${PORTS.metro} (in a phone-sized window)
  Expo Go          ${phoneHint}
  Sample data      the flask button in the app opens the dev panel
  Google, Yandex   the stand-in's consent page needs no password
  Bing API key     ${getProviderAccount().bingApiKey}
  Sync logins      ${logins.join(', ')}
  Function logs    ${path.join(LOG_DIRECTORY, 'emulators.log')}
`);
}

runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? findLanAddress() : LOOPBACK_HOST;
  // The functions and the app both build their URLs from it.
  process.env.EXPO_PUBLIC_DEV_HOST = host;

  await assertPortsAreFree([METRO_SERVICE]);
  await startServices(BACKEND_SERVICES);
  if (lan) await Promise.all(DEVICE_PORTS.map((port) => forwardPort(host, port)));
  await seedTestLogins();

  void waitForPort(PORTS.metro).then(() => printInstructions(host));
  return runInForeground({
    command: 'expo',
    args: [...EXPO_START_ARGS, lan ? '--lan' : '--localhost'],
    env: EXPO_ENV,
  });
});
