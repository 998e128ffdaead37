import { redirectSystemPath } from '~/app/+native-intent';

it.each([
  'sitepano://oauth?code=a&state=b',
  'sitepano://oauth/?error=access_denied',
  'exp://192.0.2.1:8081/--/oauth?code=a',
])('leaves a running app on its screen for %s', (path) => {
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});

it('opens Connections when the OAuth return starts the app', () => {
  const path = 'sitepano://oauth?code=a&state=b';

  expect(redirectSystemPath({ path, initial: true })).toBe('/settings/connections');
});

it('passes any other link through', () => {
  const path = 'sitepano://sites/1/audit';

  expect(redirectSystemPath({ path, initial: true })).toBe(path);
});
