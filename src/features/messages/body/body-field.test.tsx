import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderEditor } from '@/test/editor-actions';
import { buildPage, buildTemplate } from '@/test/factories';
import { fillField, pressButton } from '@/test/user-actions';

import { NewMessageScreen } from '../editor/new-message-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));

it('counts the signature in the size', async () => {
  await renderEditor(<NewMessageScreen />);

  await fillField('Message', 'a'.repeat(155));

  expect(screen.getByText('161 characters · 2 SMS')).toBeVisible();
});

it('names the character that costs an extra segment', async () => {
  await renderEditor(<NewMessageScreen />);

  await fillField('Message', `${'a'.repeat(70)}’`);

  expect(screen.getByText('The curly quote ’ makes this 2 SMS instead of 1.')).toBeVisible();
});

it('saves the extra segment by replacing a curly quote', async () => {
  await renderEditor(<NewMessageScreen />);
  await fillField('Message', `${'a'.repeat(70)}’`);

  await pressButton('Replace with plain punctuation');

  expect(screen.getByText('77 characters · 1 SMS')).toBeVisible();
});

it('says by how much a text is too long before it is saved', async () => {
  await renderEditor(<NewMessageScreen />);

  await fillField('Message', 'a'.repeat(1012));

  expect(screen.getByRole('alert')).toHaveTextContent(/Shorten this one by 12\./);
});

it('inserts a placeholder at the cursor', async () => {
  await renderEditor(<NewMessageScreen />);
  await fillField('Message', 'Hi, the van is ready.');
  await fireEventAsync(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 2, end: 2 } },
  });

  await pressButton(/^Show name/);
  await pressButton('Insert first name');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi {first name}, the van is ready.');
});

it('keeps the typed text when a template is inserted', async () => {
  const templates = [buildTemplate({ title: 'Rota', body: 'Check the rota.' })];
  await renderEditor(<NewMessageScreen />, { routes: { 'GET /templates': buildPage(templates) } });
  await fillField('Message', 'Good morning.');

  await pressButton('Insert template');
  await pressButton(/^Rota/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Good morning. Check the rota.');
});

it('saves the text as a template under the suggested title', async () => {
  const body = 'Hi {first name}, timesheets are due today.';
  const api = await renderEditor(<NewMessageScreen />);
  await fillField('Message', body);

  await pressButton('Save as template');
  await pressButton('Save template');

  expect(api.getRequests('POST /templates')).toMatchObject([
    { body: { title: 'Timesheets are due today', body } },
  ]);
});
