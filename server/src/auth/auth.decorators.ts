import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { Session } from './sessions.repository.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `SessionGuard` on every route that is not public. */
    session?: Session;
  }
}

export const IS_PUBLIC_KEY = 'isPublic';

/** Exempts a route or controller from `SessionGuard`. In OpenAPI, `{}` means anonymous access. */
export const Public = () => applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiSecurity({}));

export const CurrentSession = createParamDecorator((_data, context) => getSession(context));

/** The signed-in user's `UserRow`, as read at the start of the request. */
export const CurrentUser = createParamDecorator((_data, context) => getSession(context).user);

function getSession(context: ExecutionContext): Session {
  const { session } = context.switchToHttp().getRequest<FastifyRequest>();
  if (!session) {
    throw new Error('request.session is undefined on a @Public() route');
  }
  return session;
}
