import type { SignedIn } from '@brassard/domain/account/schemas';
import type { FileStorage, HttpRequest, Services } from '~/services/services';
import type { Account, Area } from './account';
import { createClient } from './client';
import type { Connection } from './connection';
import { ServerError, Unreachable } from './errors';
import { jsonRecords } from './jsonRecords';
import { keepFresh } from './keepFresh';
import { createLiveLink } from './liveLink';
import { createLocalValues, type LocalValue, type LocalValues } from './localValues';
import { createOutbox } from './outbox';
import { createOutboxStorage, outboxRecords } from './outboxStorage';
import { createSavedCache } from './savedCache';
import { createViews } from './views';

/** When every document was last known to be current, or 0. */
export const lastFresh: LocalValue<number> = { name: 'lastFresh', owner: 'account', initial: 0 };

interface Parts {
  services: Services;
  connection: Connection;
  deviceValues: LocalValues;
  areas: Area[];
  onTokenEnded(): void;
}

/** Resolves once the saved data is read. It never waits for the network. */
export async function openAccount({ token, delegate }: SignedIn, parts: Parts): Promise<Account> {
  const { services, connection, deviceValues, areas } = parts;
  let closed = false;
  const onTokenEnded = () => closed || parts.onTokenEnded();

  const client = createClient(async <Body>(request: HttpRequest) => {
    if (closed) throw new Unreachable();
    try {
      return await connection.send<Body>({
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${token}` },
      });
    } catch (error) {
      if (error instanceof ServerError && error.status === 401) onTokenEnded();
      throw error;
    }
  });
  const files: FileStorage = {
    ...services.files,
    write: async (name, content) => (closed ? undefined : services.files.write(name, content)),
  };
  const link = createLiveLink(services, connection, token, onTokenEnded);
  const cache = createSavedCache(client, files);
  const kinds = new Map(areas.flatMap(({ writes = [] }) => writes).map((write) => [write.kind, write]));
  const storage = createOutboxStorage(outboxRecords(services.records, delegate.id), cache.makeRoom);
  const outbox = createOutbox({ services, connection, client, link, cache, storage, kinds });
  const values = {
    account: createLocalValues(jsonRecords(services.records, `account/${delegate.id}/`)),
    device: deviceValues,
  };
  const documents = areas.flatMap((area) => area.documents ?? []);
  const neededAtOnce = documents.filter(({ deferred }) => !deferred);

  await Promise.all([...neededAtOnce.map(cache.open), values.account.load(), outbox.start()]);

  const onFresh = () => values.account.set(lastFresh, services.clock.now());
  const freshness = keepFresh({ connection, link, cache, documents, onFresh });
  const stops = [outbox.stop, freshness.stop, link.stop, values.account.close];
  const account: Account = {
    ...{ delegate, services, connection, client, link, cache, outbox, files, values },
    ...createViews(cache, outbox),
    refreshAll: freshness.refreshAll,
    close() {
      closed = true;
      stops.forEach((stop) => stop());
    },
  };
  stops.push(...areas.flatMap((area) => area.run?.(account) ?? []));
  link.connect();
  if (neededAtOnce.some((document) => !cache.stateOf(document))) void account.refreshAll();
  return account;
}
