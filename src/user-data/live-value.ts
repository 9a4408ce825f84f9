import { useSyncExternalStore } from 'react';
import { BehaviorSubject, firstValueFrom, type Observable } from 'rxjs';

/** The latest result of a reactive query, readable synchronously so that no screen renders without it. */
export interface LiveValue<Value> {
  getValue: () => Value;
  subscribe: (onChange: () => void) => () => void;
}

/** Resolves once `source` has emitted its first value. */
export async function createLiveValue<Value>(source: Observable<Value>): Promise<LiveValue<Value>> {
  const subject = new BehaviorSubject<Value>(await firstValueFrom(source));
  source.subscribe((value) => subject.next(value));
  return {
    getValue: () => subject.getValue(),
    subscribe: (onChange) => {
      const subscription = subject.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
  };
}

export function useLiveValue<Value>({ subscribe, getValue }: LiveValue<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
