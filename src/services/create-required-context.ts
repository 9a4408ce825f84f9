import { type Context, createContext, use } from 'react';

/** Creates a context without a default value, and a hook that throws when no provider is mounted. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = use(RequiredContext);
    if (value === null) throw new Error(`No provider of ${name} is mounted`);
    return value;
  }
  return [RequiredContext, useRequiredValue];
}
