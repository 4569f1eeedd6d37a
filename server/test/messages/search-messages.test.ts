import { describe, expect, it } from 'vitest';
import type { MessageSummaryDto } from '../../src/messages/messages.dto.js';
import { insertMessageHistories, type MessageHistory } from '../factories/message-history.js';
import { LENA, NOOR, TOMAS } from '../factories/people.js';
import { createTestAccount, SEND_AT } from '../support/test-account.js';

async function createSearchableMessage() {
  const account = await createTestAccount();
  await account.createMessage({ body: 'Unrelated', recipients: [NOOR] });
  const { id } = await account.createMessage({
    body: 'Don’t miss the stocktake (HR): 50% done, see C:\\shift_plan. Привет 明天开会 🎉',
    taskTitle: 'Inventory',
    recipients: [LENA, TOMAS, { phoneE164: '+491717654321' }],
  });
  return { account, id };
}

describe('GET /messages?search', () => {
  it.each([
    ['a word in another case', 'STOCKTAKE'],
    ['part of a word', 'ktak'],
    ['the task title', 'invent'],
    ['a later recipient without the accent', 'tomas'],
    ['words from several fields in any order', ' rivera  stocktake '],
    ['two letters that start a word', 'hr'],
    ['a straight apostrophe', "don't"],
    ['Cyrillic in another case', 'пРИВ'],
    ['two characters inside Chinese text', '开会'],
    ['an emoji', '🎉'],
    ['a formatted number', '(415) 555-0122'],
    ['the last digits of a number', '0122'],
    ['a national number with its trunk prefix', '0171 7654321'],
    ['a literal percent sign', '%'],
    ['a literal underscore', '_'],
    ['a literal backslash', '\\'],
  ])('finds %s', async (_description, search) => {
    const { account, id } = await createSearchableMessage();

    const { items } = await account.listMessages({ search });

    expect(items).toMatchObject([{ id }]);
  });

  it.each([
    ['words from different messages', 'stocktake unrelated'],
    ['two letters inside a word', 'ck'],
    ['LIKE wildcards', 'st_ck%ake'],
    ['SQL syntax', "' or 1=1 --"],
  ])('finds nothing for %s', async (_description, search) => {
    const { account } = await createSearchableMessage();

    const { items } = await account.listMessages({ search });

    expect(items).toEqual([]);
  });

  it.each([
    ['payroll noor', 1],
    ['stocktake', 0],
    ['lena', 0],
  ])('after an edit matches %j in %i messages', async (search, expectedCount) => {
    const { account, id } = await createSearchableMessage();
    await account.updateMessage(id, { body: 'Payroll', recipients: [NOOR] });

    const { items } = await account.listMessages({ search });

    expect(items).toHaveLength(expectedCount);
  });

  it.each([3, 120])('pages through all %i matches in list order', async (matchCount) => {
    const { app, user, listPages } = await createTestAccount();
    const histories = Array.from({ length: 2 * matchCount }, (_, index): MessageHistory => ({
      state: 'scheduled',
      body: index % 2 === 0 ? 'Supplier report' : 'Stock report',
      sendAt: new Date(Date.parse(SEND_AT) + index * 1000),
      recipients: [LENA],
    }));
    const ids = await app.database.transaction((transaction) =>
      insertMessageHistories(transaction, user, histories, app.clock.getCurrentTime()),
    );

    const pages = await listPages<MessageSummaryDto>('/messages', {
      filter: 'upcoming',
      search: 'report supplier',
    });

    expect(pages.flat().map(({ id }) => id)).toEqual(ids.filter((_, index) => index % 2 === 0));
  });

  it('searches within the filter', async () => {
    const { account } = await createSearchableMessage();

    const { items } = await account.listMessages({ search: 'stocktake', filter: 'sent' });

    expect(items).toEqual([]);
  });

  it('ignores a blank search', async () => {
    const { account } = await createSearchableMessage();

    const { items } = await account.listMessages({ search: ' ' });

    expect(items).toHaveLength(2);
  });
});
