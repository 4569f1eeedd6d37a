import { screen } from '@testing-library/react-native';

import type { Template } from '@/lib/api/types';
import { renderEditor } from '@/test/editor-actions';
import { buildPage, buildTemplate } from '@/test/factories';
import { fillField, pressButton } from '@/test/user-actions';

import { EditTemplateScreen, NewTemplateScreen } from './template-editor-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));

function renderEdit(template: Template) {
  return renderEditor(<EditTemplateScreen />, {
    params: { id: template.id },
    routes: { 'GET /templates': buildPage([template]), 'PATCH /templates/:id': template },
  });
}

it('creates a template with a placeholder whose field only a message has', async () => {
  const api = await renderEditor(<NewTemplateScreen />);
  await fillField('Title', 'Due soon');
  await fillField('Message', 'Please finish');
  await pressButton('Insert task');

  await pressButton('Save template');

  expect(api.getRequests('POST /templates')).toMatchObject([
    { body: { title: 'Due soon', body: 'Please finish {task}' } },
  ]);
});

it('requires a title', async () => {
  await renderEditor(<NewTemplateScreen />);
  await fillField('Message', 'Check the rota.');

  await pressButton('Save template');

  expect(screen.getByRole('alert')).toHaveTextContent('Give it a title.');
});

it('updates the opened template', async () => {
  const template = buildTemplate();
  const api = await renderEdit(template);
  await fillField('Message', 'New text');

  await pressButton('Save template');

  expect(api.getRequests('PATCH /templates/:id')).toMatchObject([
    { params: { id: template.id }, body: { body: 'New text' } },
  ]);
});

it('does not send a title that was not changed', async () => {
  const api = await renderEdit(buildTemplate());
  await fillField('Message', 'New text');

  await pressButton('Save template');

  expect(api.getRequests('PATCH /templates/:id')[0]?.body).not.toHaveProperty('title');
});

it('deletes nothing when the confirmation is declined', async () => {
  const api = await renderEdit(buildTemplate());
  await pressButton('Delete template');

  await pressButton('Keep template');

  expect(api.getRequests('DELETE /templates/:id')).toEqual([]);
});
