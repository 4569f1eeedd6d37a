import { screen } from '@testing-library/react-native';

import { renderEditor } from '@/test/editor-actions';
import { fillField } from '@/test/user-actions';

import { EditProfileScreen } from './edit-profile-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));

const NUMBER_WARNING = 'Reminders keep your old number';

it('warns that scheduled reminders do not move to a new number', async () => {
  await renderEditor(<EditProfileScreen />);

  await fillField('Your mobile number', '415 555 0171');

  expect(screen.getByText(NUMBER_WARNING)).toBeVisible();
});

it('does not warn about the same number in another format', async () => {
  await renderEditor(<EditProfileScreen />);

  await fillField('Your mobile number', '+1 415.555.0132');

  expect(screen.queryByText(NUMBER_WARNING)).toBeNull();
});
