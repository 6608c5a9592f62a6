import { expect, test } from 'vitest';
import { agendaOf, berlin, meetingAt, programmeOf, sessionAt } from '../../test/support/programme';
import { suggestSessions } from './suggestions';

test('suggestions are still to come, in the delegate’s tracks, at a free time, and not planned in another run', () => {
  const inTrack = (id, start, end, fields = {}) => sessionAt(id, start, end, { trackId: 'blood', ...fields });
  const starred = inTrack('starred', '10:00', '11:00', { series: 'lab' });
  const programme = programmeOf([
    starred,
    inTrack('begun', '08:30', '09:30'),
    inTrack('overlaps the star', '10:30', '11:30'),
    inTrack('back to back', '11:00', '12:00', { series: 'drill' }),
    sessionAt('another track', '11:00', '12:00', { trackId: 'dental' }),
    inTrack('during the meeting', '12:00', '13:00'),
    inTrack('the star again', '14:00', '15:00', { series: 'lab' }),
    inTrack('a suggestion again', '14:00', '15:00', { series: 'drill' }),
    inTrack('cancelled', '15:00', '16:00', { cancelled: true }),
    inTrack('last', '16:00', '17:00'),
  ]);
  const { entries } = agendaOf([starred], [meetingAt('Ingrid', '12:15', '12:45')]);
  const suggested = suggestSessions(programme, entries, ['blood'], berlin('09:00'));
  expect(suggested.map(({ id }) => id)).toEqual(['back to back', 'last']);
});
