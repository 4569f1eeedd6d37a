import type { Response } from 'supertest';
import type { z } from 'zod';
import type { Page } from '../../src/common/pagination.js';
import type { UserRow } from '../../src/database/schema/users.js';
import type { createGroupRequestSchema, GroupDto } from '../../src/groups/groups.dto.js';
import type {
  createMessageRequestSchema,
  MessageDto,
  MessageSummaryDto,
} from '../../src/messages/messages.dto.js';
import type {
  createTemplateRequestSchema,
  TemplateDto,
} from '../../src/templates/templates.dto.js';
import { LENA } from '../factories/people.js';
import { createSignedInUser } from '../factories/user.js';
import { runSchedulerFor } from './run-scheduler.js';
import { createTestApp } from './test-app.js';

type MessageInput = z.input<typeof createMessageRequestSchema>;
type GroupInput = z.input<typeof createGroupRequestSchema>;
type TemplateInput = z.input<typeof createTemplateRequestSchema>;

/** One hour after the fake clock's start time, on a Friday. */
export const SEND_AT = '2027-01-15T09:00:00.000Z';

export function buildMessageRequest(overrides: Partial<MessageInput> = {}): MessageInput {
  return { body: 'Timesheets are due', sendAt: SEND_AT, recipients: [LENA], ...overrides };
}

/** Starts an app with one signed-in user. Each request method fails unless its request succeeds. */
export async function createTestAccount(userOverrides: Partial<UserRow> = {}) {
  const app = await createTestApp();
  const { user, api } = await createSignedInUser(app, userOverrides);

  return {
    app,
    user,
    api,
    createMessage: (overrides?: Partial<MessageInput>) =>
      readBody<MessageDto>(api.post('/messages').send(buildMessageRequest(overrides)).expect(201)),
    getMessage: (id: string) => readBody<MessageDto>(api.get(`/messages/${id}`).expect(200)),
    listMessages: (query: object = {}) =>
      readBody<Page<MessageSummaryDto>>(api.get('/messages').query(query).expect(200)),
    updateMessage: (id: string, changes: Partial<MessageInput>) =>
      readBody<MessageDto>(api.patch(`/messages/${id}`).send(changes).expect(200)),
    cancelMessage: (id: string) =>
      readBody<MessageDto>(api.post(`/messages/${id}/cancel`).expect(200)),
    skipOccurrence: (id: string, occurrenceAt: string) =>
      readBody<MessageDto>(api.post(`/messages/${id}/skip`).send({ occurrenceAt }).expect(200)),
    createGroup: (overrides?: Partial<GroupInput>) =>
      readBody<GroupDto>(
        api
          .post('/groups')
          .send({ name: 'Front desk', members: [LENA], ...overrides })
          .expect(201),
      ),
    createTemplate: (overrides?: Partial<TemplateInput>) =>
      readBody<TemplateDto>(
        api
          .post('/templates')
          .send({ title: 'Shift change', body: 'Check the rota', ...overrides })
          .expect(201),
      ),

    /** Follows `nextCursor` and returns the items of each page. */
    listPages: async <Item>(path: string, query: object): Promise<Item[][]> => {
      const pages: Item[][] = [];
      let cursor: string | undefined;
      do {
        const page = await readBody<Page<Item>>(
          api
            .get(path)
            .query({ ...query, cursor })
            .expect(200),
        );
        pages.push(page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return pages;
    },
    runSchedulerUntil: (instant: string) =>
      runSchedulerFor(app, Date.parse(instant) - app.clock.getCurrentTime().getTime()),
  };
}

async function readBody<Body>(request: PromiseLike<Response>): Promise<Body> {
  return (await request).body as Body;
}
