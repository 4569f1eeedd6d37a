import { screen } from '@testing-library/react-native';

import type { Template } from '@/lib/api/types';
import type { StubRequest } from '@/test/api-stub';
import { renderEditor } from '@/test/editor-actions';
import { buildPage, buildTemplate } from '@/test/factories';
import { router } from '@/test/router-mock';
import { fillField, pressButton } from '@/test/user-actions';

import { TemplatesScreen } from './templates-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));

function renderTemplates(templates: Template[]) {
  return renderEditor(<TemplatesScreen />, { routes: { 'GET /templates': buildPage(templates) } });
}

it('offers to create the first template', async () => {
  await renderTemplates([]);
  await screen.findByText('No templates yet');

  await pressButton('New template');

  expect(router.navigate).toHaveBeenCalledWith('/templates/new');
});

it('lists a template from a later page', async () => {
  const getPage = ({ query }: StubRequest) =>
    query.cursor
      ? buildPage([buildTemplate({ title: 'Van check' })])
      : buildPage([buildTemplate()], 'next');

  await renderEditor(<TemplatesScreen />, { routes: { 'GET /templates': getPage } });

  expect(await screen.findByText('Van check')).toBeVisible();
});

it('counts segments with the signature', async () => {
  await renderTemplates([buildTemplate({ body: 'a'.repeat(158) })]);

  expect(await screen.findByText('2 SMS')).toBeVisible();
});

it('filters by a word of the body', async () => {
  await renderTemplates([
    buildTemplate(),
    buildTemplate({ title: 'Shifts', body: 'Check the rota.' }),
  ]);

  await fillField('Search templates', 'ROTA');

  expect(await screen.findByRole('button', { name: /^Use / })).toHaveAccessibleName('Use Shifts');
});

it('says that a search has no results', async () => {
  await renderTemplates([buildTemplate()]);

  await fillField('Search templates', 'payroll');

  expect(await screen.findByText('No matching templates')).toBeVisible();
});
