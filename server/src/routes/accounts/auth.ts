import {
  codeRequestSchema,
  codeSignInSchema,
  identityProviderSchema,
  refreshRequestSchema,
  signedInSchema,
  socialSignInSchema,
  tokensSchema,
} from '@certspar/core';
import { z } from 'zod';
import type { Routes } from '../../http/createApi';
import { sendSignInCode, signInWithCode } from '../../services/accounts/emailSignIn';
import { closeSession, refreshSession } from '../../services/accounts/sessions';
import { signInWithProvider } from '../../services/accounts/socialSignIn';

export const authRoutes: Routes = (api, context) => {
  const config = { access: 'guest', perMinute: 30 } as const;

  api.post(
    '/v1/auth/codes',
    { config, schema: { summary: 'E-mail a sign-in code', body: codeRequestSchema } },
    async ({ body }, reply) => {
      await sendSignInCode(context, body.email);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/auth/sessions',
    {
      config,
      schema: {
        summary: 'Sign up or sign in with an e-mailed code',
        body: codeSignInSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => signInWithCode(context, body),
  );

  api.get(
    '/v1/auth/providers',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'The OpenID Connect providers that can sign someone in',
        response: { 200: z.object({ items: z.array(identityProviderSchema) }) },
      },
    },
    () => ({ items: context.settings.OIDC_PROVIDERS }),
  );

  api.post(
    '/v1/auth/social',
    {
      config,
      schema: {
        summary: "Sign up or sign in with a provider's ID token",
        body: socialSignInSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => signInWithProvider(context, body),
  );

  api.post(
    '/v1/auth/refresh',
    {
      config: { access: 'guest', perMinute: 600 },
      schema: {
        summary: 'Trade a refresh token for a new pair',
        body: refreshRequestSchema,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  api.post(
    '/v1/auth/sign-out',
    {
      config: { access: 'guest' },
      schema: { summary: "End a session's tokens and sockets", body: refreshRequestSchema },
    },
    async ({ body }, reply) => {
      await closeSession(context, body.refreshToken);
      return reply.status(204).send();
    },
  );
};
