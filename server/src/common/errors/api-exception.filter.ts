import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { ApiErrorDto } from './api-error.dto.js';
import { ApiError } from './api-error.js';

const logger = new Logger('ApiExceptionFilter');

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    sendErrorReply(host.switchToHttp().getResponse<FastifyReply>(), exception);
  }
}

/** Answers with the API's one error format, and logs the exception when the server is at fault. */
export function sendErrorReply(reply: FastifyReply, exception: unknown): void {
  const { statusCode, code, message, fieldErrors } = convertToApiError(exception);
  if (statusCode >= 500) {
    logger.error(`Request failed with ${code}`, exception, { requestId: reply.request.id });
  }
  void reply
    .status(statusCode)
    .send({ statusCode, code, message, fieldErrors } satisfies ApiErrorDto);
}

/** Messages of other exceptions are replaced, because they can quote the request or a query. */
function convertToApiError(exception: unknown): ApiError {
  if (exception instanceof ApiError) {
    return exception;
  }
  const statusCode = exception instanceof HttpException ? exception.getStatus() : 500;
  switch (statusCode) {
    case 404:
      return new ApiError('not_found', 'No route matches the method and path');
    case 413:
      return new ApiError('payload_too_large', 'The request body exceeds the size limit');
    case 429:
      return new ApiError('rate_limited', 'Request rate limit exceeded; see Retry-After');
    default:
      return statusCode < 500
        ? new ApiError('malformed_request', 'The request body must be valid application/json')
        : new ApiError('internal_error', 'Internal server error');
  }
}
