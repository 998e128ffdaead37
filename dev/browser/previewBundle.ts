import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getServiceUrl, LOOPBACK_HOST } from '~/dev/ports';
import { SetupError } from '~/dev/stack/devService';

export const PREVIEW_URL = getServiceUrl('metro');

let bundleUrl: Promise<string> | undefined;

export async function fetchBundle(): Promise<Buffer> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), PREVIEW_URL));
  if (!response.ok) {
    const { message }: { message: string } = await response.json();
    throw new SetupError(`Metro cannot bundle the app:\n${message}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

async function serveBundle(): Promise<string> {
  const bundle = await fetchBundle();
  const server = createServer((_, response) => {
    response.writeHead(200, {
      'Content-Type': 'text/javascript; charset=utf-8',
      Connection: 'close',
    });
    response.end(bundle);
  });
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

/** One copy of the bundle serves all pages, so that an edit does not change the app mid-run. */
export function getBundleUrl(): Promise<string> {
  return (bundleUrl ??= serveBundle());
}
