import { type Context, createContext, useContext } from 'react';
import type { Services } from '../../domain/ports/services';
import type { OverlayStores } from './overlayStores';
import type { Session } from './session';

export const SessionContext = createContext<Session | undefined>(undefined);
export const ReloadSessionContext = createContext<(() => Promise<void>) | undefined>(undefined);
export const OverlayContext = createContext<OverlayStores | undefined>(undefined);

function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useServices(): Services {
  return useSession().services;
}

/** Returns a function that reads storage again and replaces the session. */
export function useReloadSession(): () => Promise<void> {
  return useRequiredContext(ReloadSessionContext, 'ReloadSessionContext');
}

export function useOverlayStores(): OverlayStores {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
