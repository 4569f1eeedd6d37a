import { act, screen } from '@testing-library/react-native';

import { pickSendTime, renderEditor, selectOption } from '@/test/editor-actions';
import { buildUser } from '@/test/factories';
import { fillField, pressButton } from '@/test/user-actions';

import { NewMessageScreen } from './new-message-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));

async function pickDeadline(localDate: string) {
  await pressButton(/^Task and deadline/);
  await pressButton(/^Deadline/);
  await fillField('Deadline', `${localDate}T12:00-08:00`);
  await pressButton('Done');
}

it('states the chosen time on the button', async () => {
  await renderEditor(<NewMessageScreen />);

  await selectOption('Mon 9 AM');

  expect(screen.getByRole('button', { name: 'Schedule for Mon 9:00 AM' })).toBeVisible();
});

it('measures "In 1 hour" from the tap, not from opening the editor', async () => {
  await renderEditor(<NewMessageScreen />);
  jest.setSystemTime(new Date('2027-01-08T13:20-08:00'));

  await selectOption('In 1 hour');

  expect(screen.getByRole('button', { name: 'Schedule for today 2:20 PM' })).toBeVisible();
});

it('keeps "In 1 hour" selected while time passes', async () => {
  await renderEditor(<NewMessageScreen />);
  await selectOption('In 1 hour');

  await act(() => jest.advanceTimersByTimeAsync(90_000));

  expect(screen.getByRole('radio', { name: 'In 1 hour' })).toBeChecked();
});

it('refuses a time that is too soon as soon as it is picked', async () => {
  await renderEditor(<NewMessageScreen />);

  await pickSendTime('2027-01-08T10:01-08:00');

  expect(screen.getByText('Pick a time at least 2 minutes from now.')).toBeVisible();
});

it('names the profile’s time zone when it differs from the device’s', async () => {
  await renderEditor(<NewMessageScreen />, { user: buildUser({ timeZone: 'Europe/Berlin' }) });

  expect(screen.getByText(/Berlin time/)).toBeVisible();
});

it('states Monday for a weekdays repeat that starts on a Saturday', async () => {
  await renderEditor(<NewMessageScreen />);
  await selectOption('Tomorrow 9 AM');

  await pressButton(/^Repeat/);
  await selectOption(/^Weekdays/);
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Schedule for Mon 9:00 AM' })).toBeVisible();
});

it('takes the end date of a repeat in the profile’s time zone', async () => {
  await renderEditor(<NewMessageScreen />);
  await pressButton(/^Repeat/);
  await selectOption(/^Weekly/);

  await pressButton(/^End date/);
  await fillField('End date', '2027-03-01T23:00-08:00');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Repeat, Weekly until Mar 1' })).toBeVisible();
});

it('sets the send time to the lead days before the deadline', async () => {
  await renderEditor(<NewMessageScreen />, { user: buildUser({ defaultLeadDays: 3 }) });

  await pickDeadline('2027-01-15');

  expect(screen.getByRole('button', { name: 'Send, Tue, Jan 12 · 9:00 AM' })).toBeVisible();
});

it('moves a suggested time when the deadline changes', async () => {
  await renderEditor(<NewMessageScreen />);
  await pickDeadline('2027-01-15');

  await pickDeadline('2027-01-22');

  expect(screen.getByRole('button', { name: 'Send, Wed, Jan 20 · 9:00 AM' })).toBeVisible();
});

it('only offers the suggestion when the user has picked a time', async () => {
  await renderEditor(<NewMessageScreen />);
  await selectOption('Mon 9 AM');

  await pickDeadline('2027-01-15');

  expect(screen.getByRole('radio', { name: 'Mon 9 AM' })).toBeChecked();
  expect(screen.getByText('Suggested: send Wed 9:00 AM')).toBeVisible();
});

it('warns when the send time is after the deadline', async () => {
  await renderEditor(<NewMessageScreen />);
  await pickDeadline('2027-01-10');

  await selectOption('Mon 9 AM');

  expect(screen.getByText('This goes out after the deadline.')).toBeVisible();
});

it('marks the task as required once the text refers to its deadline', async () => {
  await renderEditor(<NewMessageScreen />);

  await fillField('Message', 'Due {deadline}');

  expect(screen.getByRole('button', { name: 'Task and deadline, Required' })).toBeVisible();
});
