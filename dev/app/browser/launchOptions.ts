/** The end-to-end tests pass these in the address, after the `#`. They hold for one page load. */
export interface LaunchOptions {
  /** With `userId`, starts the app signed in. */
  token?: string;
  userId?: string;
  /** Makes the camera and the photo library refuse. */
  photoPermission?: 'denied';
  /** Sets the notification permission, which then outlives a reload. */
  pushPermission?: 'granted' | 'undetermined' | 'denied';
  /** The JSON `data` of a notification whose tap starts the app. */
  tappedPush?: string;
  /** A `semestead://` link that starts the app. */
  link?: string;
}

const parameters = new URLSearchParams(window.location.hash.slice(1));
window.history.replaceState(null, '', window.location.pathname + window.location.search);

export function readLaunchOption(name: keyof LaunchOptions): string | null {
  return parameters.get(name);
}
