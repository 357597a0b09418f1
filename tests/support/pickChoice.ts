import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressControl } from './renderApp';

/** Selects `value` in the `ChoicePicker` named `label`, on the platform under test. */
export async function pickChoice(label: string, value: string): Promise<void> {
  const hasSheet = Platform.OS === 'ios';
  if (hasSheet) await pressControl(new RegExp(`^${label}:`));
  fireEvent(screen.UNSAFE_getByProps({ accessibilityLabel: label }), 'valueChange', value);
  await (hasSheet ? pressControl('Done') : advanceTime());
}
