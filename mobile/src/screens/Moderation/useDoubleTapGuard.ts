import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 500;

/** True just after mounting: the next item appears under the finger, and must not be decided unseen. */
export function useDoubleTapGuard(): boolean {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarding;
}
