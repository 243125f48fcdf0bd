import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

export async function pressElement(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButtonTwice(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement('button', name);
}
