import type { Adapters } from '../platform/adapters';
import type { SecretKey } from '../platform/secretStorage';
import type { AuthSession } from './generated/schema';

export interface StoredSession extends AuthSession {
  /** When the tokens arrived, in milliseconds on the device's clock. */
  receivedAt: number;
}

interface Credentials extends Record<SecretKey, unknown> {
  session: StoredSession;
  /** Refresh tokens of sign-outs that have not reached the server. */
  pendingRevocations: string[];
  /** Kept beside the session, which outlives the cache and, on iOS, a reinstallation. */
  appLock: true;
}

/**
 * Typed access to the keychain. A keychain failure is reported and otherwise ignored: the session
 * then lasts as long as the process.
 */
export function createCredentialStore({ secretStorage, crashReporter }: Adapters) {
  return {
    async read<Key extends SecretKey>(key: Key): Promise<Credentials[Key] | undefined> {
      try {
        const value = await secretStorage.getItem(key);
        return value === null ? undefined : (JSON.parse(value) as Credentials[Key]);
      } catch (error) {
        crashReporter.reportError(error);
        return undefined;
      }
    },

    write<Key extends SecretKey>(key: Key, value: Credentials[Key]): Promise<void> {
      return secretStorage.setItem(key, JSON.stringify(value)).catch(crashReporter.reportError);
    },

    remove(key: SecretKey): Promise<void> {
      return secretStorage.removeItem(key).catch(crashReporter.reportError);
    },
  };
}

export type CredentialStore = ReturnType<typeof createCredentialStore>;
