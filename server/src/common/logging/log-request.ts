import { Logger } from '@nestjs/common';
import type { onResponseHookHandler } from 'fastify';

const logger = new Logger('Http');

/** Logs the route pattern instead of the URL, whose query holds search terms and signatures. */
export const logRequest: onResponseHookHandler = (request, reply, done) => {
  logger.log('Request completed', {
    requestId: request.id,
    method: request.method,
    route: request.routeOptions.url,
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
  done();
};
