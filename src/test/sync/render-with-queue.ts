import type { ReactElement } from 'react';

import { createAccountStorage } from '@/features/sync/account-storage';
import { createQueueStore } from '@/features/sync/queue/queue-store';
import type { QueuedMutation } from '@/features/sync/types';

import { createApiStub } from '../api-stub';
import { buildUser } from '../factories';
import { createFakeServices } from '../fake-services';
import { renderWithProviders } from '../render';

/** Renders offline, with `mutations` in the stored queue. */
export function renderWithQueue(element: ReactElement, mutations: QueuedMutation[]) {
  const services = createFakeServices();
  createQueueStore(createAccountStorage(services.storage, buildUser().id)).setState({ mutations });
  const api = createApiStub();
  api.setOffline(true);
  return renderWithProviders(element, { api, services });
}
