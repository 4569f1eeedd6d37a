/** Whether `fetch` failed before a connection existed, which proves that nothing was sent. */
export function isConnectError(error: unknown): boolean {
  // Node tries every address of a host name and reports all failures together.
  if (error instanceof AggregateError) {
    return error.errors.every(isConnectError);
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code, syscall }: NodeJS.ErrnoException = error;
  return (
    syscall === 'getaddrinfo' ||
    syscall === 'connect' ||
    code === 'UND_ERR_CONNECT_TIMEOUT' ||
    isConnectError(error.cause)
  );
}
