import { useEffect, useState } from 'react';

/**
 * Returns the result of `load(input)`. While a new `input` loads, the previous result stays.
 * A rejection is thrown to the nearest error boundary. `load` must be a stable function.
 */
export function useAsyncValue<Input, Value>(
  load: (input: Input) => Promise<Value>,
  input: Input,
): Value | undefined {
  const [result, setResult] = useState<{ value?: Value; error?: unknown }>({});

  useEffect(() => {
    let isCurrent = true;
    load(input).then(
      (value) => isCurrent && setResult({ value }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, input]);

  if (result.error) throw result.error;
  return result.value;
}
