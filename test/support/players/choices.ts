import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/actions';

/** Selects the option `name` and confirms it. */
export async function chooseAnswer(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await pressButton('Confirm');
}
