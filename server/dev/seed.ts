import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import { Clock } from '../src/common/clock.js';
import { Database } from '../src/database/database.js';
import { users } from '../src/database/schema/users.js';
import { DeliveriesRepository } from '../src/deliveries/deliveries.repository.js';
import { GroupsRepository } from '../src/groups/groups.repository.js';
import { assignPersonIds } from '../src/people/people.js';
import { RecentsRepository } from '../src/recents/recents.repository.js';
import { TemplatesRepository } from '../src/templates/templates.repository.js';
import { insertMessageHistories } from '../test/factories/message-history.js';
import { buildDevAccount } from './dev-google-auth-client.js';
import { buildDemoMessages } from './seed-messages.js';
import { GROUPS, PEOPLE } from './seed-people.js';
import { TEMPLATES } from './seed-templates.js';

export const DEMO_ACCOUNT = buildDevAccount('demo@example.com');

const RECENT_PEOPLE = [
  PEOPLE.priya,
  PEOPLE.amara,
  PEOPLE.tomas,
  PEOPLE.noor,
  PEOPLE.wei,
  PEOPLE.daniel,
];

/** Creates the demo account with sample data, unless it exists. */
export async function seedDemoAccount(app: INestApplicationContext): Promise<void> {
  const currentTime = app.get(Clock).getCurrentTime();

  await app.get(Database).transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({
        id: DEMO_ACCOUNT.subject,
        email: DEMO_ACCOUNT.email,
        displayName: PEOPLE.sam.name,
        phoneE164: PEOPLE.sam.phoneE164,
        timeZone: 'America/Los_Angeles',
        createdAt: currentTime,
      })
      .onConflictDoNothing()
      .returning();
    if (!user) return;

    const groups = Object.values(GROUPS).map((group) => ({
      ...group,
      members: assignPersonIds(group.members),
      createdAt: currentTime,
      updatedAt: currentTime,
    }));
    await app.get(GroupsRepository).saveGroups(transaction, user.id, groups);

    const templates = TEMPLATES.map((template) => ({
      ...template,
      id: randomUUID(),
      updatedAt: currentTime,
    }));
    await app.get(TemplatesRepository).saveTemplates(transaction, user.id, templates);

    const recents = RECENT_PEOPLE.map((person) => ({ ...person, lastUsedAt: currentTime }));
    await app.get(RecentsRepository).replaceRecents(transaction, user.id, recents);

    const messages = buildDemoMessages(currentTime, user.timeZone);
    await insertMessageHistories(transaction, user, messages, currentTime);
    await app.get(DeliveriesRepository).refreshNextDueAt(transaction, [user.id]);
  });
}
