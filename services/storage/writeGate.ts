/** Lets its owner stop writes for good, so that a late response cannot restore erased data. */
export interface WriteGate {
  /** Runs `write`, or rejects when the gate is closed. */
  runWrite<Result>(write: () => Promise<Result>): Promise<Result>;
  /** Refuses later writes and resolves once those in progress have settled. */
  close(): Promise<void>;
  /** Aborted when the gate closes. */
  signal: AbortSignal;
}

export function createWriteGate(): WriteGate {
  const controller = new AbortController();
  const pendingWrites = new Set<Promise<unknown>>();

  return {
    signal: controller.signal,

    async runWrite(write) {
      if (controller.signal.aborted) throw new Error('Write refused: the storage scope is closed');
      const pendingWrite = write();
      pendingWrites.add(pendingWrite);
      try {
        return await pendingWrite;
      } finally {
        pendingWrites.delete(pendingWrite);
      }
    },

    async close() {
      controller.abort();
      await Promise.allSettled([...pendingWrites]);
    },
  };
}
