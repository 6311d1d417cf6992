import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime } from './renderApp';

/** Presses a control, and renders what results. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Selects the option with `value` in a `PickerField`, which iOS must expand first. */
export async function selectOption(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') await pressControl(new RegExp(`^${label}:`));
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime(0);
}
