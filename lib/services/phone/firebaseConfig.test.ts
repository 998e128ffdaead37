import { readFirebaseConfig } from './firebaseConfig';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

afterEach(() => jest.restoreAllMocks());

it('reads the Firebase options from the environment', () => {
  jest.replaceProperty(process, 'env', VARIABLES);

  expect(readFirebaseConfig()).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
});

it.each(Object.keys(VARIABLES))('names %s when it is empty', (name) => {
  jest.replaceProperty(process, 'env', { ...VARIABLES, [name]: '' });

  expect(readFirebaseConfig).toThrow(`Missing configuration: ${name}.`);
});
