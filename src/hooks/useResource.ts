import { useEffect, useState } from 'react';

export type Resource<Value> =
  | { status: 'loading' }
  | { status: 'ready'; value: Value }
  | { status: 'failed'; error: unknown; retry: () => void };

/**
 * Opens a value while the component is mounted, and closes it afterwards. Both functions must
 * keep their identity between renders.
 */
export function useResource<Value>(
  openValue: () => Promise<Value>,
  closeValue?: (value: Value) => void,
): Resource<Value> {
  const [resource, setResource] = useState<Resource<Value>>({ status: 'loading' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let closeOpenedValue: (() => void) | undefined;

    openValue().then(
      (value) => {
        closeOpenedValue = () => closeValue?.(value);
        if (isCurrent) setResource({ status: 'ready', value });
        else closeOpenedValue();
      },
      (error: unknown) => {
        if (!isCurrent) return;
        setResource({ status: 'failed', error, retry: () => setAttemptIndex(attemptIndex + 1) });
      },
    );

    return () => {
      isCurrent = false;
      closeOpenedValue?.();
      setResource({ status: 'loading' });
    };
  }, [openValue, closeValue, attemptIndex]);

  return resource;
}
