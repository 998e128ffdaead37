const getLinkingURL = jest.fn();
const isOAuthRunning = jest.fn();
jest.doMock('expo-linking', () => ({ getLinkingURL }));
jest.doMock('~/lib/connections/connectWithOAuth', () => ({ isOAuthRunning }));
const { redirectSystemPath } = jest.requireActual('~/app/+native-intent');

const RETURN_URL = 'sitepano://oauth?code=4%2Fa&state=b';
const RETURN_ROUTE = '/connect/return?code=4%2Fa&returnedState=b&error=';

beforeEach(() => jest.resetAllMocks());

it.each([
  RETURN_URL,
  'sitepano://oauth/?error=access_denied',
  'exp://192.0.2.1:8081/--/oauth?code=a',
])('leaves %s to the browser session that waits for it', (path) => {
  isOAuthRunning.mockReturnValue(true);

  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});

it('finishes the sign-in when the OAuth return starts the app', () => {
  expect(redirectSystemPath({ path: RETURN_URL, initial: true })).toBe(RETURN_ROUTE);
});

it('finishes the sign-in when Android restores the app with its launcher intent', () => {
  getLinkingURL.mockReturnValue(RETURN_URL);

  expect(redirectSystemPath({ path: 'sitepano:///', initial: true })).toBe(RETURN_ROUTE);
});

it('finishes the sign-in when the return arrives after the browser session ended', () => {
  expect(redirectSystemPath({ path: RETURN_URL, initial: false })).toBe(RETURN_ROUTE);
});

it('passes any other link through', () => {
  const path = 'sitepano://sites/1/audit';

  expect(redirectSystemPath({ path, initial: true })).toBe(path);
});
