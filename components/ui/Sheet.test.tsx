import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '~/lib/i18n/createI18n';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Text } from './Text';

const i18n = createI18n('en');

function Example({ isOpen, footerLabel = 'Save' }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SheetProvider>
        <Text>Screen content</Text>
        <Sheet
          isOpen={isOpen}
          onClose={jest.fn()}
          title="Title"
          footer={<Button label={footerLabel} onPress={jest.fn()} />}>
          <Text>Sheet content</Text>
        </Sheet>
      </SheetProvider>
    </I18nextProvider>
  );
}

async function renderOpenSheet() {
  render(<Example isOpen />);
  await screen.findByText('Sheet content');
}

it('hides the screen from screen readers while it is open', async () => {
  await renderOpenSheet();
  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

it('shows the screen to screen readers again after it closes', async () => {
  await renderOpenSheet();
  screen.rerender(<Example isOpen={false} />);
  expect(await screen.findByText('Screen content')).toBeOnTheScreen();
});

it('updates its footer without remounting the button', async () => {
  await renderOpenSheet();
  const button = await screen.findByRole('button', { name: 'Save' });
  screen.rerender(<Example isOpen footerLabel="Saving" />);
  await screen.findByRole('button', { name: 'Saving' });
  expect(button).toBeOnTheScreen();
});

it('opens after an earlier opening was closed within one frame', async () => {
  render(<Example isOpen />);
  screen.rerender(<Example isOpen={false} />);
  await new Promise(requestAnimationFrame);
  screen.rerender(<Example isOpen />);
  expect(await screen.findByText('Sheet content')).toBeOnTheScreen();
});
