import { type Context, createContext, useContext } from 'react';

/** Returns a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error(`${providerName} is missing from the component tree`);
    return value;
  }
  return [context, useRequiredValue];
}
