import { refreshTokenSchema, signedInSchema, signInSchema, tokensSchema, userSchema } from '@dock-scheduling/domain';

import { noContent, type Routes } from '../http/routes';
import { endSession, readCurrentUser, refreshSession, signIn } from './sessions';

const tags = ['Accounts'];

export const signInRoutes: Routes = (api, services) => {
  api.post(
    '/auth/sign-in',
    { schema: { tags, summary: 'Sign in', body: signInSchema, response: { 200: signedInSchema } } },
    ({ ip, body }) => signIn(services, { address: ip, email: body.email }, body.password),
  );

  api.post(
    '/auth/refresh',
    { schema: { tags, summary: 'Get a new access token', body: refreshTokenSchema, response: { 200: tokensSchema } } },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    { schema: { tags, summary: 'End a session', body: refreshTokenSchema, response: noContent } },
    async ({ body }, reply) => {
      await endSession(services, body.refreshToken);
      return reply.code(204).send();
    },
  );
};

export const currentUserRoutes: Routes = (api, services) => {
  api.get('/me', { schema: { tags, summary: 'The signed-in user', response: { 200: userSchema } } }, ({ identity }) =>
    readCurrentUser(services, identity),
  );
};
