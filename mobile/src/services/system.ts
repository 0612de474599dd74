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
  /** Reports the link that started the app, if any, and then each link that is opened. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** The phone's languages as BCP 47 tags, the preferred one first. */
  getLanguageTags(): string[];
  /** Makes native views, such as the keyboard, the pickers and the map, follow `preference`. */
  applyAppearance(preference: AppearancePreference): void;
  openAppSettings(): Promise<void>;
  openWebPage(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
}
