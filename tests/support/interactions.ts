import { fireEvent, screen } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
