import { useEffect, useEffectEvent } from 'react';

import type { Schema } from '../api/types';

type ServerEvent = Schema<'ServerEvent'>;
type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

const listeners = new Set<(event: ServerEvent) => void>();

export function emitServerEvent(event: ServerEvent): void {
  listeners.forEach((listener) => listener(event));
}

/**
 * Calls `listener` with each event of `type` while the component is mounted. Events are not
 * replayed after a disconnection, so also listen for `ready` and fetch again.
 */
export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: EventOfType<Type>) => void,
): void {
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) {
      listener(event as EventOfType<Type>);
    }
  });
  useEffect(() => {
    const subscriber = (event: ServerEvent): void => handleEvent(event);
    listeners.add(subscriber);
    return () => void listeners.delete(subscriber);
  }, []);
}
