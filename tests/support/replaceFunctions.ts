import { once } from 'node:events';
import { createServer } from 'node:http';

import { connectFunctionsEmulator } from 'firebase/functions';

import { addCleanup } from './cleanups';

/** Sends the device's calls to `handleResponse`, and resolves to the function that undoes it. */
export async function replaceFunctions({ firebase: { functions } }, handleResponse) {
  const server = createServer((_request, response) => handleResponse(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => {
    server.closeAllConnections();
    server.close();
  });
  const { hostname, port } = new URL(functions.emulatorOrigin);
  connectFunctionsEmulator(functions, '127.0.0.1', server.address().port);
  return () => connectFunctionsEmulator(functions, hostname, Number(port));
}
