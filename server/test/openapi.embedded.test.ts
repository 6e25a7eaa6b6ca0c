import { expect, test } from 'vitest';

import { site } from './support/shared-site';

const document = (await site.anonymous.get('/openapi.json')).body;

test('describes bodies, replies and errors from the zod schemas', () => {
  const { requestBody, responses } = document.paths['/schedules'].post;
  expect(requestBody.content['application/json'].schema.properties).toMatchObject({
    weightKg: { maximum: 60_000 },
    slotStart: { format: 'date-time' },
    cargoType: { enum: ['dry', 'chilled', 'frozen', 'bulk', 'hazardous'] },
  });
  expect(responses['201'].content['application/json'].schema.$ref).toBe('#/components/schemas/Schedule');
  expect(responses.default.content['application/json'].schema.$ref).toBe('#/components/schemas/Error');
  for (const [, name] of JSON.stringify(document).matchAll(/#\/components\/schemas\/(\w+)/g)) {
    expect(document.components.schemas).toHaveProperty(name);
  }
});

test('exactly the routes that it marks as open answer without a token', async () => {
  const open = [];
  for (const [path, methods] of Object.entries<object>(document.paths)) {
    for (const [method, { security }] of Object.entries(methods)) {
      const { status } = await site.anonymous.send(method.toUpperCase() as 'GET', path);
      expect(status === 401, `${method} ${path}`).toBe(security === undefined);
      if (security) open.push(path);
    }
  }
  expect(open.sort()).toEqual(['/auth/refresh', '/auth/sign-in', '/auth/sign-out', '/health']);
});
