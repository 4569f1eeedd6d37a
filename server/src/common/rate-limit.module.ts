import { type ExecutionContext, Module } from '@nestjs/common';
import { minutes, ThrottlerModule, type ThrottlerModuleOptions } from '@nestjs/throttler';
import type { FastifyRequest } from 'fastify';
import { Config } from '../config/config.js';

function getUserId(context: ExecutionContext): string | undefined {
  return context.switchToHttp().getRequest<FastifyRequest>().session?.user.id;
}

/** One counter per user across all routes, and one per IP address for sign-in. */
function createThrottlerOptions(config: Config): ThrottlerModuleOptions {
  return [
    {
      ttl: minutes(1),
      // No penalty period: a request succeeds as soon as an earlier one leaves the window.
      blockDuration: 0,
      limit: (context) => (getUserId(context) ? config.userRateLimit : config.signInRateLimit),
      generateKey: (context, ipAddress) => {
        const userId = getUserId(context);
        return userId ? `user:${userId}` : `ip:${ipAddress}`;
      },
    },
  ];
}

@Module({
  imports: [ThrottlerModule.forRootAsync({ inject: [Config], useFactory: createThrottlerOptions })],
})
export class RateLimitModule {}
