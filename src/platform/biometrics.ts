/** `unavailable` means that the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'succeeded' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Shows the system prompt for biometrics, with the device passcode as the alternative. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
  /** Hides or reveals the app's content in the system's app switcher. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}
