import type { DynamicModule, LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { AppModule } from './app.module.js';
import { applyRouteBodyLimit, DEFAULT_BODY_LIMIT_BYTES } from './common/body-limit.js';
import { removeContentTypeOfEmptyBody } from './common/empty-body.js';
import { ApiError } from './common/errors/api-error.js';
import { sendErrorReply } from './common/errors/api-exception.filter.js';
import { logRequest } from './common/logging/log-request.js';
import { PinoLogger } from './common/logging/pino-logger.js';
import type { Config } from './config/config.js';
import type { Ports } from './ports.module.js';

/** On every response. The app derives its clock offset from it when the phone's clock is wrong. */
export const SERVER_TIME_HEADER = 'X-Server-Time';

/** Maximum time to receive a request, sized for a contacts backup on a slow connection. */
const REQUEST_TIMEOUT_MS = 120_000;

interface AppOptions {
  config: Config;
  ports: Ports;
  entryModules?: DynamicModule[];
  logger?: LoggerService;
}

/** Creates the application that every entry point runs. The caller starts it with `listen`. */
export async function createApp({
  config,
  ports,
  entryModules,
  logger = new PinoLogger(config.logLevel),
}: AppOptions): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    frameworkErrors: rejectMalformedUrl,
  });
  adapter
    .getInstance()
    .addHook('onRoute', applyRouteBodyLimit)
    .addHook('onRequest', removeContentTypeOfEmptyBody)
    .addHook('onSend', (_request, reply, _payload, done) => {
      void reply.headers({
        // A phone's HTTP cache is unencrypted and outlives sign out.
        'Cache-Control': 'no-store',
        [SERVER_TIME_HEADER]: ports.clock.getCurrentTime().toISOString(),
      });
      done();
    })
    .addHook('onResponse', logRequest);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(config, ports, entryModules),
    adapter,
    { logger, abortOnError: false },
  );
  app.useSecurityHeaders();
  return app;
}

/** Fastify's router reports these errors before Nest's exception filter is reached. */
function rejectMalformedUrl(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendErrorReply(reply, new ApiError('malformed_request', `The URL is invalid (${error.code})`));
}
