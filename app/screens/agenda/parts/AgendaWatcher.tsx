/** Mounted beside the tabs for as long as someone is signed in. */
export function AgendaWatcher() {
  return null;
}
