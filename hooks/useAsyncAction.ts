import { useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is pending, such as a double tap, is ignored. */
  run: (...actionArguments: Arguments) => Promise<void>;
  status: 'idle' | 'pending' | 'failed';
  /** What the action threw, while `status` is `failed`. */
  error?: unknown;
  reset: () => void;
}

/** Tracks the progress and the failure of an action that the user starts. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [state, setState] = useState<Pick<AsyncAction<Arguments>, 'status' | 'error'>>({
    status: 'idle',
  });
  const isPendingRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ status: 'pending' });
    try {
      await action(...actionArguments);
      setState({ status: 'idle' });
    } catch (error) {
      setState({ status: 'failed', error });
    }
    isPendingRef.current = false;
  }

  return { ...state, run, reset: () => setState({ status: 'idle' }) };
}
