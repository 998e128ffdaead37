/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every live service. */
export const PROJECT_ID = 'demo-sitepano';

export const LOOPBACK_HOST = '127.0.0.1';

/** The address that a device reaches the dev services at. `npm run dev -- --lan` sets it. */
export const DEV_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  providers: 9310,
  speed: 9311,
  oauthRelay: 9312,
  websitesHttp: 9320,
  websitesHttps: 9321,
  metro: 8081,
} as const;

export function getServiceUrl(service: keyof typeof PORTS): string {
  return `http://${DEV_HOST}:${PORTS[service]}`;
}

export function getFunctionUrl(functionName: string): string {
  return `${getServiceUrl('functions')}/${PROJECT_ID}/us-central1/${functionName}`;
}

/** Where the dev OAuth callback forwards to, in place of the app's fixed return URI. */
export const OAUTH_RELAY_RETURN_URL = `${getServiceUrl('oauthRelay')}/return`;
