import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildErrorReply, createApiStub, delayReply, type StubHandler } from '@/test/api-stub';
import {
  buildBackupResult,
  buildRejection,
  buildRestoreChange,
  buildRestorePreview,
} from '@/test/backup-factories';
import { renderWithProviders } from '@/test/render';
import { navigation, router } from '@/test/router-mock';
import { pressButton } from '@/test/user-actions';

import type { FieldChange } from '../types';
import { RestoreScreen } from './restore-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.useFakeTimers({ now: new Date('2027-01-08T18:00Z') });

async function renderPreview(reply: StubHandler) {
  const api = createApiStub();
  api.on('POST /restore/preview', reply);
  api.on('POST /restore/confirm', { ...buildBackupResult(), addCount: 1, updateCount: 0 });
  return renderWithProviders(<RestoreScreen />, { api });
}

describe('preview', () => {
  it.each<[FieldChange, string]>([
    [
      { column: 'sendAt', oldValue: '2027-01-11T17:00:00Z', newValue: '2027-01-09T16:30:00Z' },
      'Send time: was Mon, Jan 11 at 9:00 AM, becomes Tomorrow at 8:30 AM',
    ],
    [
      { column: 'sendAt', oldValue: '2027-01-11T17:00:00Z', newValue: '2027-01-11T16:30:00Z' },
      'Send time: was 9:00 AM, becomes 8:30 AM',
    ],
    [
      { column: 'deadline', oldValue: null, newValue: '2027-02-01' },
      'Deadline: was None, becomes Feb 1',
    ],
    [
      { column: 'repeat', oldValue: 'none', newValue: 'weekly' },
      'Repeat: was Never, becomes Weekly',
    ],
    [
      { column: 'phone', oldValue: '+14155550101', newValue: '+491717654321' },
      'Number: was (415) 555-0101, becomes +49 171 7654321',
    ],
  ])('shows the old and new value of %j', async (field, expectedLabel) => {
    await renderPreview(
      buildRestorePreview({ changes: [buildRestoreChange({ action: 'update', fields: [field] })] }),
    );

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('says when and to how many people an added message goes', async () => {
    const schedule = {
      nextRunAt: '2027-01-11T17:00:00Z',
      repeat: 'weekly',
      recipientCount: 6,
    } as const;

    await renderPreview(buildRestorePreview({ changes: [buildRestoreChange({ schedule })] }));

    expect(
      await screen.findByText('Mon, Jan 11 at 9:00 AM, to 6 people\nRepeat: Weekly'),
    ).toBeOnTheScreen();
  });

  it('warns of the messages that will be Cancelled', async () => {
    const warnings = [
      'cancelled_send_at_passed',
      'cancelled_by_state',
      'utc_offset_differs',
    ] as const;

    await renderPreview(
      buildRestorePreview({ changes: warnings.map((warning) => buildRestoreChange({ warning })) }),
    );

    expect(await screen.findByText('2 messages will be Cancelled')).toBeOnTheScreen();
  });

  it('names a missing tab when there is nothing to restore', async () => {
    await renderPreview(
      buildRestorePreview({ changes: [], missingParts: [{ tab: 'Groups', column: null }] }),
    );

    expect(await screen.findByText(/the Groups tab/)).toBeOnTheScreen();
  });

  it('collapses thousands of rejections above the changes', async () => {
    const rejections = Array.from({ length: 3000 }, (_, index) =>
      buildRejection({ rowNumber: index + 2 }),
    );

    await renderPreview(buildRestorePreview({ rejections }));

    expect(await screen.findByText('Message “Timesheets”')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show all 3,000 rejected rows' })).toBeOnTheScreen();
  });

  it.each([
    ['Nothing to restore', buildRestorePreview({ changes: [] })],
    ['Rejected', buildRestorePreview({ changes: [], rejections: [buildRejection()] })],
    ['No backup yet', buildErrorReply(404, 'backup_not_found')],
    ['Couldn’t read your backup', buildErrorReply(503, 'google_unavailable')],
  ])('has nothing to apply under "%s"', async (expectedHeading, reply) => {
    await renderPreview(reply);

    await screen.findByRole('heading', { name: expectedHeading });
    expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
  });

  it('loads after the user signs in to Google again', async () => {
    const { api, user } = await renderPreview(buildErrorReply(401, 'reauth_required'));
    api.on('POST /auth/google', () => {
      api.on('POST /restore/preview', buildRestorePreview());
      return { token: 'new-token', user };
    });

    await pressButton('Continue with Google');

    expect(await screen.findByLabelText('1 to add')).toBeOnTheScreen();
  });
});

describe('Apply', () => {
  it('confirms the plan that was shown and returns to Settings', async () => {
    const { api } = await renderPreview(buildRestorePreview({ planHash: 'plan-7' }));

    await pressButton('Apply 1 change');

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(api.getRequests('POST /restore/confirm')).toMatchObject([
      { body: { planHash: 'plan-7' } },
    ]);
  });

  it('shows the new plan after stale_preview without applying it', async () => {
    const { api } = await renderPreview(buildRestorePreview());
    api.on('POST /restore/confirm', () => {
      const changes = [buildRestoreChange(), buildRestoreChange()];
      api.on('POST /restore/preview', buildRestorePreview({ changes, planHash: 'plan-2' }));
      return buildErrorReply(409, 'stale_preview');
    });

    await pressButton('Apply 1 change');

    await screen.findByRole('button', { name: 'Apply 2 changes' });
    expect(screen.getByText('The preview has changed')).toBeOnTheScreen();
    expect(api.getRequests('POST /restore/confirm')).toHaveLength(1);
  });

  it.each([
    ['Restored 1 change', { ...buildBackupResult(), addCount: 1, updateCount: 0 }],
    ['The restore wasn’t confirmed', buildErrorReply(503, 'google_unavailable')],
  ])('reports "%s" after the user has left the screen', async (expectedText, reply) => {
    const { api } = await renderPreview(buildRestorePreview());
    api.on('POST /restore/confirm', () => delayReply(reply, 1000));
    await pressButton('Apply 1 change');
    navigation.isFocused.mockReturnValueOnce(false);

    await screen.unmountAsync();
    await jest.advanceTimersByTimeAsync(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining(expectedText),
    );
    expect(router.back).not.toHaveBeenCalled();
  });

  it('stays on the rows that were rejected', async () => {
    const rejections = [buildRejection()];
    const { api } = await renderPreview(buildRestorePreview({ rejections }));
    api.on('POST /restore/confirm', () => {
      api.on('POST /restore/preview', buildRestorePreview({ rejections, changes: [] }));
      return { ...buildBackupResult({ rejected: 1 }), addCount: 1, updateCount: 0 };
    });

    await pressButton('Apply 1 change');

    await screen.findByRole('button', { name: 'Check again' });
    expect(router.back).not.toHaveBeenCalled();
  });
});
