import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { pavilion } from '../support/drawings';
import { TEST_CONGRESS } from '../support/testServer';
import type { FurnishedServer } from './furnishedServer';

/** `owner` is for the delegate whose record it is, and `keeper` for a rep of that very firm. */
type Who = 'anyone' | 'ticket' | 'signedIn' | 'owner' | 'keeper' | 'staff';

/** A request that succeeds for whoever may make it. */
export interface Sample {
  params?: string[];
  query?: Record<string, string>;
  body?: object;
}

function personalRules({
  ids,
  people,
  track,
  firm,
  workshop,
  nextWorkshop,
  afternoon,
  ...rest
}: FurnishedServer) {
  const { keeper } = people;
  const session = { params: [workshop.id] };
  const profile = {
    name: 'Ada',
    organisation: 'Unit',
    country: 'NO',
    role: 'nurse',
    bio: '',
    discoverable: true,
  };
  const meeting = { start: afternoon, durationMin: 30, place: 'Café', hallId: rest.hall.id, note: '' };
  return {
    'GET /openapi.json': {},
    'GET /me': {},
    'PUT /me': { body: { ...profile, interests: [track.id], goals: ['learn'] } },
    'PUT /me/preferences': { body: { language: 'fr', mailDigest: true } },
    'GET /me/data': {},
    'GET /congress/texts': {},
    'GET /sessions': {},
    'GET /sessions/changes': { query: { since: '"0"' } },
    'GET /exhibitors': {},
    'GET /exhibitors/changes': { query: { since: '"0"' } },
    'GET /agenda': {},
    'PUT /agenda/:sessionId': session,
    'PATCH /agenda/:sessionId': { ...session, body: { keptClashes: [{ withId: workshop.id, minutes: 5 }] } },
    'DELETE /agenda/:sessionId': session,
    'GET /agenda/notes': {},
    'PUT /agenda/notes/:sessionId': { ...session, body: { text: 'A note' } },
    'GET /inbox': {},
    'POST /inbox/seen': { body: { ids: [randomUUID()] } },
    'GET /visits': {},
    'PATCH /visits/:exhibitorId': { params: [firm.id], body: { saved: true, visited: true, note: 'A note' } },
    'GET /logos': { query: { paths: rest.logoPath } },
    'GET /logos/:file': { params: [rest.logoPath.split('/').at(-1)] },
    'GET /venue': {},
    'GET /venue/:version/:part': { params: [rest.draft.version, 'plan'] },
    'GET /matches': {},
    'GET /people': { query: { q: 'Olive' } },
    'GET /avoided': {},
    'DELETE /avoided/:kind/:otherId': { params: ['blocked', ids.friend] },
    'GET /connections': {},
    'POST /connections': { body: { id: randomUUID(), toId: keeper.id } },
    'GET /meetings': {},
    'POST /meetings': { body: { ...meeting, id: randomUUID(), inviteeId: keeper.id } },
    'GET /threads': {},
    'GET /attendance': {},
    'POST /attendance': {
      body: { id: randomUUID(), code: nextWorkshop.checkInCode, scannedAt: workshop.start },
    },
    'GET /cme': {},
    'GET /cme/certificate.pdf': {},
    'GET /wallets/apple/pass': {},
    'POST /wallets/apple/link': {},
    'POST /wallets/google/link': {},
  };
}

function staffRules({ ids, people, hall, stage, firm, workshop, logo, ...rest }: FurnishedServer) {
  const session = { params: [workshop.id] };
  const holder = { params: [people.owner.authUserId] };
  const file = {
    params: ['exhibitors'],
    query: { preview: 'true', columns: 'name', dateOrder: 'dayFirst' },
    body: Buffer.from('name\nNew Firm'),
  };
  const walkIn = { name: 'Wim Walk', organisation: '', category: 'press' };
  const { friend, keeper } = people;
  return {
    'GET /staff/overview': {},
    'PUT /staff/congress': { body: { ...TEST_CONGRESS, venueName: 'Sample Halls' } },
    'PATCH /staff/texts': { body: { contact: 'Desk 1', certificateWording: 'Recognised.' } },
    'GET /staff/log': { query: { q: 'a', before: '100', staffId: people.staff.authUserId } },
    'GET /staff/log/authors': {},
    'GET /staff/announcements': {},
    'POST /staff/announcements': { body: { id: randomUUID(), title: 'Buses', body: 'At six.' } },
    'POST /staff/import/:kind': file,
    'POST /staff/import/:kind/problems.csv': file,
    'GET /staff/import/:kind/template.csv': { params: ['sessions'] },
    'GET /staff/import/:kind/current.csv': { params: ['sessions'] },
    'POST /staff/sessions': { body: { ...workshop, id: randomUUID(), speakerNames: ['Ada'] } },
    'PATCH /staff/sessions/:id': { ...session, body: { ...workshop, stageId: stage.id } },
    'GET /staff/sessions/:id/stars': session,
    'PATCH /staff/tracks/:id': { params: [rest.track.id], body: { colour: '#112233' } },
    'POST /staff/stages': { body: { id: randomUUID(), name: `Stage ${randomUUID()}`, hallId: hall.id } },
    'PATCH /staff/stages/:id': { params: [stage.id], body: { hallId: hall.id } },
    'GET /staff/registrants': { query: { q: 'olive', group: 'everyone', offset: '0' } },
    'GET /staff/registrants/:id': holder,
    'POST /staff/registrants': {
      body: { ...walkIn, id: randomUUID(), email: `${randomUUID()}@example.org`, badgeNumber: '' },
    },
    'PATCH /staff/registrants/:id': { params: [keeper.authUserId], body: { ...walkIn, badgeNumber: 'K-1' } },
    'PATCH /staff/exhibitors/:id': {
      params: [firm.id],
      body: { name: 'Renamed Firm', country: 'NO', booths: [{ code: 'A01', hallId: hall.id }] },
    },
    'PUT /staff/exhibitors/:id/logo': { params: [firm.id], body: logo },
    'DELETE /staff/exhibitors/:id/logo': { params: [firm.id] },
    'POST /staff/venue/drafts': { body: { drawings: [pavilion()] } },
    'POST /staff/venue/confirm': {},
    'POST /staff/venue/publish': { body: { version: rest.draft.version } },
    'PUT /staff/venue/halls/:id': { params: [hall.id], body: { placeId: null } },
    'PUT /staff/venue/stages/:id': { params: [stage.id], body: { placeId: null } },
    'PUT /staff/venue/booths': { body: { placeId: null, hallId: hall.id, code: 'A01' } },
    'GET /staff/reports': {},
    'PATCH /staff/reports/:id': { params: [rest.reportId], body: { outcome: 'dismissed' } },
    'GET /staff/workshops': {},
    'GET /staff/workshops/:id': session,
    'GET /staff/workshops/:id/attendance': session,
    'POST /staff/workshops/:id/code': { ...session, body: { leakedCode: workshop.checkInCode } },
    'GET /staff/door-posters.pdf': { query: { sessionId: workshop.id } },
    'GET /staff/badge': { query: { number: people.owner.badgeNumber } },
    'GET /staff/cme': {},
    'GET /staff/cme.csv': {},
    'GET /staff/cme.xlsx': {},
    'GET /staff/attendance.xlsx': {},
    'GET /staff/cme/:id': holder,
    'GET /staff/cme/:id/certificate.pdf': holder,
    'GET /staff/attendance.csv': {},
    'POST /staff/attendance': {
      body: {
        id: randomUUID(),
        sessionId: rest.nextWorkshop.id,
        registrantId: friend.authUserId,
        reason: 'Seen',
      },
    },
    'GET /staff/attendance/:id/changes': { params: [ids.attendance] },
    'POST /staff/attendance/:id/changes': {
      params: [ids.attendance],
      body: { id: randomUUID(), action: 'reject', reason: 'Left early' },
    },
  };
}

/** Who may call each route. It is written by hand, apart from the routes' own `config.access`, as a second opinion. */
export function routeRules(server: FurnishedServer): { route: string; who: Who; sample: Sample }[] {
  const { ids, firm, logo } = server;
  const forWhom = (who: Who, samples: Record<string, Sample>) =>
    Object.entries(samples).map(([route, sample]) => ({ route, who, sample }));

  return [
    ...forWhom('anyone', {
      'OPTIONS *': { params: ['me'] },
      'GET /': {},
      'GET /app': {},
      'GET /app/*': { params: ['agenda'] },
      'GET /health': {},
      'GET /congress': {},
      'GET /congress/summary': {},
      'GET /.well-known/apple-app-site-association': {},
      'GET /.well-known/assetlinks.json': {},
      'GET /chat': {},
      'POST /auth/request-code': { body: { email: 'nobody@example.org' } },
      'POST /auth/revoke': { body: { stub: 'unknown' } },
      'POST /auth/verify': { body: { email: server.people.keeper.email, code: '000000' } },
    }),
    ...forWhom('ticket', {
      'GET /wallets/apple/badge.pkpass': { query: { ticket: 'a.b.c', language: 'fr' } },
    }),
    ...forWhom('signedIn', personalRules(server)),
    ...forWhom('keeper', {
      'PATCH /exhibitors/:id': {
        params: [firm.id],
        body: { description: 'Tents', website: 'https://example.org', categories: ['Shelters'] },
      },
      'PUT /exhibitors/:id/logo': { params: [firm.id], body: logo },
      'DELETE /exhibitors/:id/logo': { params: [firm.id] },
    }),
    ...forWhom('staff', staffRules(server)),
    ...forWhom('owner', {
      'GET /people/:id': { params: [ids.friend] },
      'GET /threads/:id/messages': { params: [ids.thread], query: { before: '9', limit: '9' } },
      'PUT /threads/:id/read': { params: [ids.thread], body: { position: 1 } },
      'GET /meetings/suggestions': { query: { inviteeId: ids.friend, day: '2037-05-13', durationMin: '30' } },
      'POST /reports': {
        body: { id: randomUUID(), personId: ids.friend, messageId: null, reason: 'spam', note: '' },
      },
      'PUT /avoided/:kind/:otherId': { params: ['hidden', ids.friend] },
      'DELETE /messages/:id': { params: [ids.message] },
      'PATCH /meetings/:id': { params: [ids.meeting], body: { status: 'cancelled' } },
      'DELETE /meetings/:id': { params: [ids.meeting] },
      'PATCH /connections/:id': { params: [ids.connection], body: { status: 'cancelled' } },
    }),
    ...forWhom('signedIn', Object.fromEntries(LEAVING.map((route) => [route, {}]))),
  ];
}

/** These end the caller's token. */
export const LEAVING = ['POST /auth/sign-out', 'DELETE /me'];

export function requestFor(
  route: string,
  { params = [], query, body }: Sample,
  token?: string,
): InjectOptions {
  const [method, pattern = ''] = route.split(' ');
  const values = params.values();
  // Unlike encodeURIComponent, this takes half of a surrogate pair.
  const path = pattern.replace(/:\w+|\*/g, () =>
    String(new URLSearchParams({ '': `${values.next().value}` })).slice(1),
  );
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  return {
    method: method as InjectOptions['method'],
    url: `${path}?${new URLSearchParams(query)}`,
    payload: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(method === 'OPTIONS' && { origin: 'https://example.org', 'access-control-request-method': 'PUT' }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  };
}
