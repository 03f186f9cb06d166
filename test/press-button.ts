import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './clock';

/** Presses the button labelled `name`, and lets the calls that it starts finish. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);
}
