import { useEffect, useEffectEvent } from 'react';

import { useCurrentUser, useUpdateCurrentUser } from '../api/currentUser';
import { useAppLocale } from '../locales';
import { useIsOnline } from './useIsOnline';

/** Tells the server the app's language, in which it writes mail and notifications. */
export function useLanguageSync(): void {
  const language = useAppLocale((locale) => locale.language);
  const storedLanguage = useCurrentUser().locale;
  const isOnline = useIsOnline();
  const userUpdate = useUpdateCurrentUser({ handlesError: true });

  // Not run when `storedLanguage` changes, or two phones would overwrite each other in turn.
  const saveLanguage = useEffectEvent(() => {
    if (language !== storedLanguage) {
      userUpdate.mutate({ locale: language });
    }
  });
  useEffect(() => {
    if (isOnline) {
      saveLanguage();
    }
  }, [language, isOnline]);
}
