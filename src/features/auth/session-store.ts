import { z } from 'zod';
import { createStore } from 'zustand';

import type { Session, User } from '@/lib/api/types';
import type { AppServices } from '@/lib/services';

const SESSION_KEY = 'session';

const storedSessionSchema = z.object({
  userId: z.string(),
  email: z.string(),
  isExpired: z.boolean(),
});

type Identity = { userId: string; email: string };

type ActiveSession = Identity & {
  token: string;
  /** The profile from the sign-in response. After a restart it comes from the cache instead. */
  user?: User;
};

type SessionValues = { activeSession: ActiveSession | null; expiredSession: Identity | null };

type SessionState = SessionValues & {
  startSession: (session: Session) => Promise<void>;
  expireSession: () => void;
  endSession: () => Promise<void>;
};

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore({ storage, tokenStorage }: AppServices) {
  function readSession(): SessionValues {
    const json = storage.getString(SESSION_KEY);
    if (json === undefined) {
      return { activeSession: null, expiredSession: null };
    }
    const { isExpired, ...identity } = storedSessionSchema.parse(JSON.parse(json));
    const token = isExpired ? null : tokenStorage.getToken();
    return token === null
      ? { activeSession: null, expiredSession: identity }
      : { activeSession: { ...identity, token }, expiredSession: null };
  }

  function writeSession({ userId, email }: Identity, isExpired: boolean) {
    storage.set(SESSION_KEY, JSON.stringify({ userId, email, isExpired }));
  }

  return createStore<SessionState>()((set, get) => ({
    ...readSession(),

    startSession: async ({ token, user }) => {
      const activeSession = { userId: user.id, email: user.email, token, user };
      // The token is unused until the next line, so a crash cannot pair it with another userId.
      await tokenStorage.setToken(token);
      writeSession(activeSession, false);
      set({ activeSession, expiredSession: null });
    },

    expireSession: () => {
      const { activeSession } = get();
      if (activeSession) {
        writeSession(activeSession, true);
        set(readSession());
      }
    },

    endSession: async () => {
      storage.remove(SESSION_KEY);
      set(readSession());
      await tokenStorage.deleteToken();
    },
  }));
}
