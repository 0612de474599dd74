import { lazy, Suspense, type ReactNode } from 'react';

// Loaded on demand, because the phone's native modules throw when a browser imports them.
const PlatformRoot = lazy(() =>
  process.env.EXPO_OS === 'web' ? import('./browser/BrowserRoot') : import('./phone/PhoneRoot'),
);

export function DevRoot(): ReactNode {
  return (
    <Suspense>
      <PlatformRoot />
    </Suspense>
  );
}
