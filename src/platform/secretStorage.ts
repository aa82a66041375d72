export type SecretKey = 'session' | 'pendingRevocations' | 'appLock';

/** Encrypted storage that stays on this device and out of its backups. */
export interface SecretStorage {
  getItem: (key: SecretKey) => Promise<string | null>;
  setItem: (key: SecretKey, value: string) => Promise<void>;
  removeItem: (key: SecretKey) => Promise<void>;
}
