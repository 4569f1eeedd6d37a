import { RouteConfig } from '@nestjs/platform-fastify';
import type { RouteOptions } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimitBytes?: number;
  }
}

export const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;

/** Replaces `DEFAULT_BODY_LIMIT_BYTES` for one route. */
export const BodyLimit = (bodyLimitBytes: number) => RouteConfig({ bodyLimitBytes });

/** An `onRoute` hook. Nest forwards a route's `config` to Fastify, but has no `bodyLimit` option. */
export function applyRouteBodyLimit(route: RouteOptions): void {
  route.bodyLimit = route.config?.bodyLimitBytes;
}
