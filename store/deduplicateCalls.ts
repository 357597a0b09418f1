/** Wraps `operation` so that a call made while one with the same key is pending shares its result. */
export function deduplicateCalls<Result, Key = void>(
  operation: (key: Key) => Promise<Result>,
): (key: Key) => Promise<Result> {
  const pendingCallByKey = new Map<Key, Promise<Result>>();
  return (key) => {
    const call =
      pendingCallByKey.get(key) ?? operation(key).finally(() => pendingCallByKey.delete(key));
    pendingCallByKey.set(key, call);
    return call;
  };
}
