import { act, fireEvent, screen } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

function findEnabledButton(name: string | RegExp) {
  return screen.findByRole('button', { name, disabled: false });
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await findEnabledButton(name));
}

/** Both presses land before the next render, as those of a fast double tap can. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = await findEnabledButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function pressRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
