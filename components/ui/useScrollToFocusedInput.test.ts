import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedInput } from './useScrollToFocusedInput';

it.each([
  { inputY: 600, offset: 0, expectedCalls: [[{ y: 380 }]] },
  { inputY: 600, offset: 400, expectedCalls: [] },
  { inputY: 100, offset: 0, expectedCalls: [] },
])(
  'calls scrollTo with $expectedCalls for inputY $inputY and offset $offset',
  ({ inputY, offset, expectedCalls }) => {
    const scrollView = { getNativeScrollRef: () => ({}), scrollTo: jest.fn() };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputY, 200, 48),
    });
    const { result } = renderHook(() => useScrollToFocusedInput({ current: scrollView }));
    result.current.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
    result.current.onLayout({ nativeEvent: { layout: { height: 300 } } });

    DeviceEventEmitter.emit('keyboardDidShow', {});

    expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
  },
);
