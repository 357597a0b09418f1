import type { FileStore } from '@/services/device/fileStore';
import type { Services } from '@/services/services';
import type { ValueStorage } from '@/services/storage/valueStorage';

/** What a store is created from. `storage` and `files` are those of the device or of one account. */
export interface StoreContext {
  services: Services;
  storage: ValueStorage;
  files: FileStore;
  /** Aborted on sign-out or erasure. Timers and subscriptions must stop then. */
  signal: AbortSignal;
}

/** The actions that the app store calls on every store that has them. */
export interface StoreLifecycle {
  /** Reads the device's storage, never the network. Resolves before any screen reads the store. */
  load?: () => Promise<void>;
  /** Runs on launch, sign-in, foreground and reconnect. A failure goes into the state. */
  refresh?: () => Promise<void>;
  /** Returns true when sign-out must keep the account's data on the phone. */
  hasUnsyncedChanges?: () => boolean | Promise<boolean>;
  /** Releases what the store holds outside its storage, after `signal` is aborted. */
  dispose?: () => Promise<void>;
}

/** The state of a store's latest network refresh. */
export type RefreshStatus = 'idle' | 'refreshing' | 'failed';
