import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { pickChoice } from '@/tests/support/pickChoice';

import { ChoicePicker } from './ChoicePicker';

const choices = [
  { value: 'troll', label: 'Troll' },
  { value: 'jig', label: 'Jig' },
];

it.each([
  ['jig', [['jig']]],
  ['troll', []],
])(
  'with value troll, selecting %s calls onChange with %j',
  async (selectedValue, expectedCalls) => {
    jest.useFakeTimers();
    const onChange = jest.fn();
    render(
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
        <ChoicePicker label="Gear" choices={choices} value="troll" onChange={onChange} />
      </SafeAreaInsetsContext>,
    );

    await pickChoice('Gear', selectedValue);

    expect(onChange.mock.calls).toEqual(expectedCalls);
  },
);
