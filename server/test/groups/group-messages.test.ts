import { describe, expect, it } from 'vitest';
import type { GroupChangeRequest } from '../../src/groups/group-messages.dto.js';
import { buildPeople, LENA, NOOR, TOMAS } from '../factories/people.js';
import { createTestAccount, SEND_AT } from '../support/test-account.js';

async function createAccountWithGroup() {
  const account = await createTestAccount();
  const { id: sourceGroupId } = await account.createGroup({ members: [LENA, NOOR] });
  const groupPath = `/groups/${sourceGroupId}`;
  return {
    account,
    groupPath,
    lena: { ...LENA, sourceGroupId },
    noor: { ...NOOR, sourceGroupId },
    updateMessages: (change: Partial<GroupChangeRequest>) =>
      account.api
        .post(`${groupPath}/update-messages`)
        .send({ added: [], removedPhones: [], ...change })
        .expect(200),
  };
}

describe('a message that was addressed to a group', () => {
  it('still goes to a member who was removed from the group', async () => {
    const { account, groupPath, lena, noor } = await createAccountWithGroup();
    await account.createMessage({ recipients: [lena, noor] });

    await account.api
      .patch(groupPath)
      .send({ members: [LENA] })
      .expect(200);
    await account.runSchedulerUntil('2027-01-15T09:01Z');

    expect(account.app.smsSender.sentMessages).toMatchObject([
      { to: LENA.phoneE164 },
      { to: NOOR.phoneE164 },
    ]);
  });

  it('is unchanged when the group is deleted', async () => {
    const { account, groupPath, lena, noor } = await createAccountWithGroup();
    const created = await account.createMessage({ recipients: [lena, noor] });

    await account.api.delete(groupPath).expect(204);

    expect(await account.getMessage(created.id)).toEqual(created);
  });
});

describe('GET /groups/:id/scheduled-messages', () => {
  it("counts the group's messages that have an occurrence ahead", async () => {
    const { account, groupPath, lena, noor } = await createAccountWithGroup();
    await account.createMessage({ recipients: [lena, noor], repeat: 'daily' });
    await account.createMessage({ recipients: [LENA], repeat: 'daily' });
    await account.createMessage({ recipients: [lena] });
    await account.cancelMessage((await account.createMessage({ recipients: [lena] })).id);
    await account.runSchedulerUntil('2027-01-15T10:00Z');

    const response = await account.api.get(`${groupPath}/scheduled-messages`);

    expect(response.body).toEqual({ messageCount: 1 });
  });
});

describe('POST /groups/:id/update-messages', () => {
  it('applies only the named additions and removals', async () => {
    const { account, lena, updateMessages } = await createAccountWithGroup();
    const individuals = buildPeople(1);
    const { id } = await account.createMessage({ recipients: [lena, ...individuals] });

    await updateMessages({ added: [TOMAS], removedPhones: [LENA.phoneE164] });

    expect((await account.getMessage(id)).recipients).toMatchObject([
      ...individuals,
      { ...TOMAS, sourceGroupId: lena.sourceGroupId },
    ]);
  });

  it('counts only the messages that changed', async () => {
    const { account, lena, updateMessages } = await createAccountWithGroup();
    await account.createMessage({ recipients: [lena] });
    await account.createMessage({ recipients: [lena, TOMAS] });
    await account.createMessage({ recipients: [LENA] });

    const response = await updateMessages({ added: [TOMAS] });

    expect(response.body).toEqual({ updatedCount: 1, skipped: [] });
  });

  it('keeps a removed member who was chosen individually', async () => {
    const { account, lena, updateMessages } = await createAccountWithGroup();
    const created = await account.createMessage({ recipients: [lena, NOOR] });

    await updateMessages({ removedPhones: [NOOR.phoneE164] });

    expect(await account.getMessage(created.id)).toEqual(created);
  });

  it('changes a sending repeat from its next occurrence', async () => {
    const { account, lena, noor, updateMessages } = await createAccountWithGroup();
    await account.createMessage({ recipients: [lena, noor], repeat: 'daily' });
    await account.runSchedulerUntil(SEND_AT);

    await updateMessages({ removedPhones: [NOOR.phoneE164] });
    await account.runSchedulerUntil('2027-01-16T10:00Z');

    expect(account.app.smsSender.sentMessages.map(({ to }) => to)).toEqual([
      LENA.phoneE164,
      NOOR.phoneE164,
      LENA.phoneE164,
    ]);
  });

  it.each([
    ['no_recipients', 0, { removedPhones: [LENA.phoneE164] }],
    ['too_many_recipients', 199, { added: [TOMAS] }],
  ])(
    'names a message that it left unchanged because of %s',
    async (reason, individualCount, change) => {
      const { account, lena, updateMessages } = await createAccountWithGroup();
      const created = await account.createMessage({
        recipients: [lena, ...buildPeople(individualCount)],
      });

      const response = await updateMessages(change);

      expect(response.body).toEqual({
        updatedCount: 0,
        skipped: [{ messageId: created.id, taskTitle: null, body: created.body, reason }],
      });
      expect(await account.getMessage(created.id)).toEqual(created);
    },
  );
});
