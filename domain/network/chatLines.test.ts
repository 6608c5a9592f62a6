import { expect, test } from 'vitest';
import { venueTime } from '../time/venueTime';
import { chatLines } from './chatLines';

const time = venueTime('Europe/Berlin');
const person = { id: 'ben' };
const utc = (clock) => `2037-05-11T${clock}:00.000Z`;
const said = (id, senderId, clock, position) => ({ id, senderId, sentAt: utc(clock), position });
const asked = (id, clock, status = 'accepted') => ({ id, person, status, requestedAt: utc(clock) });
const outline = (lines) => lines.map(({ key, endsRun }) => (endsRun ? `${key}.` : key));

test('days follow the venue’s calendar, runs share a caption, and meetings sit where they were asked for', () => {
  const messages = [
    said('a', 'ada', '21:00', 1),
    said('b', 'ada', '21:01', 2),
    said('c', 'ada', '21:30', 3),
    said('d', 'ben', '22:10', 4),
  ];
  const unsent = [{ ...said('e', 'ada', '20:00'), localState: 'queued' }];
  const meetings = [asked('meeting', '21:40'), asked('gone', '21:41', 'declined')];
  expect(outline(chatLines({ person, messages, unsent }, meetings, time, 'd')).join(' ')).toBe(
    '2037-05-11 a b. c. meeting 2037-05-12 unread d. e.',
  );
});

test('a meeting older than the loaded messages waits for its page', () => {
  const lines = (position) =>
    outline(
      chatLines(
        { person, messages: [said('a', 'ada', '10:00', position)] },
        [asked('meeting', '09:00')],
        time,
      ),
    );
  expect([lines(1).includes('meeting'), lines(51).includes('meeting')]).toEqual([true, false]);
});

test('an unsent message is the last line, also on a phone whose clock is slow', () => {
  const chat = { person, messages: [said('a', 'ben', '09:00', 1)], unsent: [said('b', 'ada', '09:55')] };
  expect(outline(chatLines(chat, [asked('meeting', '10:00')], time)).join(' ')).toBe(
    '2037-05-11 a. meeting b.',
  );
});
