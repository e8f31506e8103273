import {useState} from 'react';

/** Returns the last defined `value` since `resetKey` changed. */
export function useRetainedValue<Value>(
  value: Value | undefined,
  resetKey: unknown,
): Value | undefined {
  const [retained, setRetained] = useState({value, resetKey});

  if (resetKey !== retained.resetKey || (value !== undefined && value !== retained.value)) {
    setRetained({value, resetKey});
    return value;
  }
  return retained.value;
}
