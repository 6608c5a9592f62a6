/** After a release, the server no longer has the later code that an open page asks for. */
export function reloadIfOutdated(error: unknown): boolean {
  const lacksCode = error instanceof Error && error.name === 'AsyncRequireError';
  if (lacksCode) location.reload();
  return lacksCode;
}
