import type { Outbox } from './outbox';
import type { WriteKind } from './writes';

/**
 * For a write that replaces earlier ones, such as a note saved while it is typed, so that an hour offline does
 * not fill the outbox. The oldest stays, because it may be on its way.
 */
export async function submitLatest<Payload, Answer>(
  outbox: Outbox,
  kind: WriteKind<Payload, Answer>,
  payload: Payload,
  isSameSubject: (other: Payload) => boolean,
): Promise<void> {
  await outbox.submit(kind, payload);
  const versions = outbox.state
    .getState()
    .writes.filter(
      (write) => write.kind === kind.kind && !write.refusal && isSameSubject(write.payload as Payload),
    );
  await Promise.all(versions.slice(1, -1).map(({ id }) => outbox.discard(id)));
}
