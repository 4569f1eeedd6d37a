import type { onRequestHookHandler } from 'fastify';

/**
 * Many clients send `Content-Type: application/json` on every request. Fastify refuses that with an
 * empty body, even on a route whose body is optional.
 */
export const removeContentTypeOfEmptyBody: onRequestHookHandler = ({ headers }, _reply, done) => {
  const { 'content-length': contentLength = '0', 'transfer-encoding': transferEncoding } = headers;
  if (contentLength === '0' && transferEncoding === undefined) {
    delete headers['content-type'];
  }
  done();
};
