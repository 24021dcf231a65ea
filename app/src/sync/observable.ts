import type { Observable } from './types';

export interface Writable<T> extends Observable<T> {
  set(value: T): void;
}

export function observable<T>(value: T): Writable<T> {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function sameFields<T extends object>(a: T, b: T): boolean {
  return Object.entries(b).every(([name, value]) => a[name as keyof T] === value);
}
