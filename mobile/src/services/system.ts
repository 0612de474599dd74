export type Unsubscribe = () => void;

export type AppearancePreference = 'system' | 'light' | 'dark';

export type HapticKind = 'selection' | 'success';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface SystemService {
  /** Reports the current value and then each change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Reports the current value and then each move between foreground and background. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Makes native views, such as the keyboard, the pickers and the map, follow `preference`. */
  applyAppearance(preference: AppearancePreference): void;
  openAppSettings(): Promise<void>;
  openWebPage(url: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
}
