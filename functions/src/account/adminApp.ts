import { getApps, initializeApp, type App } from 'firebase-admin/app';

const APP_NAME = 'accounts';

/** Named, because firebase-functions keeps an app of its own in the same registry. */
export function getAdminApp(): App {
  return getApps().find(({ name }) => name === APP_NAME) ?? initializeApp(undefined, APP_NAME);
}
