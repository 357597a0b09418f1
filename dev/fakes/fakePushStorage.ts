import type { PushEvent, PushPermission } from '@/services/device/pushService';

/** In the device's storage scope, which outlives sign-out but not account deletion. */
export const FAKE_PUSH_KEY = 'device/fakePush';

/** What the operating system would hold for the app. */
export interface FakePushState {
  permission: PushPermission;
  scheduledEvents: (PushEvent & { timeMs: number })[];
  shownEvents: PushEvent[];
}
