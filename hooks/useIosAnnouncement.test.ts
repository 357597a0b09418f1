import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useIosAnnouncement } from './useIosAnnouncement';

describe('useIosAnnouncement', () => {
  it('announces an unchanged message once', () => {
    const { rerender } = renderHook(useIosAnnouncement, { initialProps: 'Over the daily limit' });

    rerender('Over the daily limit');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      ['Over the daily limit', { queue: true }],
    ]);
  });
});
