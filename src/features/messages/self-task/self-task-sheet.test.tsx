import { screen } from '@testing-library/react-native';

import { renderEditor, selectOption } from '@/test/editor-actions';
import { fillField, pressButton } from '@/test/user-actions';

import { SelfTaskSheet } from './self-task-sheet';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));

const onClose = jest.fn();

async function reopenSheet() {
  await screen.rerenderAsync(<SelfTaskSheet isOpen={false} onClose={onClose} />);
  await screen.rerenderAsync(<SelfTaskSheet isOpen onClose={onClose} />);
}

it('schedules the title as a text to the user’s own number', async () => {
  const api = await renderEditor(<SelfTaskSheet isOpen onClose={onClose} />);
  await fillField('Reminder', ' Call the accountant ');
  await selectOption('6 PM');

  await pressButton('Text me at 6:00 PM');

  expect(api.getRequests('POST /messages')[0]?.body).toMatchObject({
    taskTitle: 'Call the accountant',
    body: 'Call the accountant',
    sendAt: '2027-01-09T02:00:00.000Z',
    recipients: [{ phoneE164: '+14155550132' }],
  });
});

it.each([
  ['', 'Write your reminder.'],
  ['Pay by {deadline}', 'A quick reminder has no deadline, so remove {deadline}.'],
])('refuses the title "%s"', async (title, expectedError) => {
  await renderEditor(<SelfTaskSheet isOpen onClose={onClose} />);
  await fillField('Reminder', title);
  await selectOption('6 PM');

  await pressButton(/^Text me/);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(onClose).not.toHaveBeenCalled();
});

it('keeps the title after the sheet is dismissed', async () => {
  await renderEditor(<SelfTaskSheet isOpen onClose={onClose} />);
  await fillField('Reminder', 'Call the accountant');

  await reopenSheet();

  expect(screen.getByLabelText('Reminder')).toHaveDisplayValue('Call the accountant');
});

it('starts empty after a reminder is saved', async () => {
  await renderEditor(<SelfTaskSheet isOpen onClose={onClose} />);
  await fillField('Reminder', 'Call the accountant');
  await selectOption('6 PM');
  await pressButton(/^Text me/);

  await reopenSheet();

  expect(screen.getByLabelText('Reminder')).toHaveDisplayValue('');
});
