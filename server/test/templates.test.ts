import { describe, expect, it } from 'vitest';
import type { TemplateDto } from '../src/templates/templates.dto.js';
import { createTestAccount } from './support/test-account.js';

describe('/templates', () => {
  it('lists a created template with its placeholders', async () => {
    const { api, createTemplate } = await createTestAccount();
    const fields = { title: 'Deadline', body: 'Hi {first name}, {task} is due {deadline}' };

    await createTemplate(fields);

    expect((await api.get('/templates')).body).toMatchObject({ items: [fields] });
  });

  it('pages by title, ignoring case and accents', async () => {
    const { createTemplate, listPages } = await createTestAccount();
    for (const title of ['Zone', 'Évacuation', 'audit', 'Fire', 'audit'])
      await createTemplate({ title });

    const pages = await listPages<TemplateDto>('/templates', { limit: 1 });

    expect(pages.flat().map(({ title }) => title)).toEqual([
      'audit',
      'audit',
      'Évacuation',
      'Fire',
      'Zone',
    ]);
  });

  it.each(['evac', 'NORTH gate', '100%'])(
    'finds the search %j in an edited title or body',
    async (search) => {
      const { api, createTemplate } = await createTestAccount();
      await createTemplate({ body: '100 boxes' });
      const { id } = await createTemplate();
      await api
        .patch(`/templates/${id}`)
        .send({ title: 'Évacuation', body: '100% of staff to the north gate' })
        .expect(200);

      const response = await api.get('/templates').query({ search });

      expect(response.body).toMatchObject({ items: [{ id }] });
    },
  );

  it('keeps the title when only the body is edited', async () => {
    const { api, createTemplate } = await createTestAccount();
    const created = await createTemplate();

    const response = await api.patch(`/templates/${created.id}`).send({ body: 'New text' });

    expect(response.body).toEqual({ ...created, body: 'New text' });
  });

  it.each([
    ['title', 'required', ' '],
    ['title', 'too_long', 'a'.repeat(61)],
    ['body', 'required', ''],
    ['body', 'too_long', 'a'.repeat(1001)],
  ])('refuses %s as %s', async (field, code, value) => {
    const { api } = await createTestAccount();

    const response = await api
      .post('/templates')
      .send({ title: 'Title', body: 'Body', [field]: value });

    expect(response.body).toMatchObject({ statusCode: 400, fieldErrors: [{ field, code }] });
  });
});
