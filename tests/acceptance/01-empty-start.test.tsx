import { screen } from '@testing-library/react-native';

import { pressButton } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

async function listTablesWithRows(database) {
  const tables = await database.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rows = await Promise.all(
    tables.map(({ name }) => database.getFirst(`SELECT 1 FROM ${name}`))
  );
  return tables.filter((_, index) => rows[index]).map(({ name }) => name);
}

it('opens a fresh install on "Add your first site", with no demo data', async () => {
  const { runtime } = await renderApp({ isOnboarded: false });
  await pressButton('Get started');

  expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
  expect(await listTablesWithRows(runtime.database)).toEqual(['settings']);
});
