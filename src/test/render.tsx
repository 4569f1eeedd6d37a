import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import axios from 'axios';
import type { ReactElement, ReactNode } from 'react';

import { AccountProvider } from '@/features/auth/account-provider';
import { useIsSignedIn } from '@/features/auth/session';
import { createSessionStore } from '@/features/auth/session-store';
import { useUserQuery } from '@/features/profile/api';
import { UserContext } from '@/features/profile/use-profile';
import type { User } from '@/lib/api/types';
import { type AppServices, ServicesContext } from '@/lib/services';

import { type ApiStub, createApiStub } from './api-stub';
import { buildUser } from './factories';
import { createFakeServices } from './fake-services';

// React Query notifies components from a timer, which no test's own act() covers.
notifyManager.setNotifyFunction((notify) => act(notify));

type RenderOptions = {
  api?: ApiStub;
  user?: User;
  services?: Partial<AppServices>;
  /** When false, the session is whatever `services` has stored: by default, none. */
  isSignedIn?: boolean;
};

export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { wrapper, ...environment } = await createProviders(options);
  return { ...(await renderAsync(element, { wrapper })), ...environment };
}

/** Returns the `wrapper` for Testing Library's render and renderHook functions. */
export async function createProviders(options: RenderOptions = {}) {
  const { api = createApiStub(), user = buildUser(), isSignedIn = true } = options;
  const services = createFakeServices(options.services);
  api.setDefault('GET /me', user);
  axios.defaults.adapter = api.adapter;
  onlineManager.setOnline(!api.isOffline());
  if (isSignedIn) {
    await createSessionStore(services).getState().startSession({ token: 'session-token', user });
  }

  function UserProvider({ children }: { children: ReactNode }) {
    return <UserContext value={useUserQuery().data ?? user}>{children}</UserContext>;
  }

  function SessionSwitch({ children }: { children: ReactNode }) {
    return useIsSignedIn() ? <UserProvider>{children}</UserProvider> : children;
  }

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <AccountProvider>
          <SessionSwitch>{children}</SessionSwitch>
        </AccountProvider>
      </ServicesContext>
    );
  }

  return { wrapper: Providers, api, services, user };
}
