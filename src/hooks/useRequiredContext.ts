import { use, type Context } from 'react';

/** Returns the value of `context`. Throws when `providerName` is not mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string) {
  const value = use(context);
  if (value === null) {
    throw new Error(`${providerName} must be an ancestor of the calling component`);
  }
  return value;
}
