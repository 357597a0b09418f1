import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { advanceTime, pressControl } from './renderApp';

/**
 * Opens the `DateTimeField` named `label` and confirms `value` (`YYYY-MM-DD` or `HH:mm`) through
 * the native picker of the platform under test.
 */
export async function pickDateTime(label: string, value: string): Promise<void> {
  const selection = parseISO(value.includes(':') ? `2000-01-01T${value}` : `${value}T12:00`);
  const event = { nativeEvent: { timestamp: selection.getTime(), utcOffset: 0 } };
  await pressControl(new RegExp(`^${label}:`));

  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByProps({ themeVariant: 'dark' }), 'valueChange', event, selection);
    await pressControl('Done');
  } else {
    const dialogOptions = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    act(() => dialogOptions?.onValueChange?.(event, selection));
    await advanceTime();
  }
}
