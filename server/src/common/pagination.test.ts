import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { buildPage, createPageQuerySchema, encodeCursor } from './pagination.js';

const querySchema = createPageQuerySchema(z.object({ name: z.string() }));

describe('pagination', () => {
  it("returns a cursor that decodes to the key of the page's last row", () => {
    const page = buildPage(['a', 'b', 'c'], 2, (name) => ({ name }));

    const query = querySchema.parse({ cursor: page.nextCursor });

    expect(query.cursor).toEqual({ name: 'b' });
  });

  it('returns no cursor for a full last page', () => {
    expect(buildPage(['a', 'b'], 2, (name) => ({ name }))).toEqual({
      items: ['a', 'b'],
      nextCursor: null,
    });
  });

  it.each([
    { cursor: 'not-json' },
    { cursor: encodeCursor({ name: 1 }) },
    { limit: '0' },
    { limit: '201' },
  ])('refuses the query %j', (query) => {
    expect(querySchema.safeParse(query).success).toBe(false);
  });
});
