import { createLocalRuntime } from '~/tests/support/localRuntime';

import { MAX_LOGO_LENGTH, readReportSettings, setReportLogo } from './reportSettingsStore';

const LOGO = 'data:image/png;base64,AAAA';

it.each([
  ['an oversized logo', LOGO.padEnd(MAX_LOGO_LENGTH + 1, 'A')],
  ['a URL', 'https://shop.example/logo.png'],
  ['markup after the data', `${LOGO}"><b>`],
])('refuses %s and keeps the stored logo', async (_description, logo) => {
  const runtime = await createLocalRuntime();
  await setReportLogo(runtime, LOGO);

  await expect(setReportLogo(runtime, logo)).rejects.toMatchObject({ code: 'invalidInput' });
  expect(await readReportSettings(runtime.database)).toMatchObject({ logo: LOGO });
});

it('lets a lapsed user remove the logo', async () => {
  const runtime = await createLocalRuntime();
  await setReportLogo(runtime, LOGO);
  await runtime.setPro(false);

  await setReportLogo(runtime, null);

  expect(await readReportSettings(runtime.database)).toMatchObject({ logo: null });
});
