import { toCalendar } from '@brassard/domain/agenda/calendar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { provideRandomUuid } from './randomUuid';

test('a calendar can be written where there is no crypto, as on Hermes', () => {
  const event = {
    id: 'talk',
    summary: 'Talk',
    description: '',
    location: '',
    start: 0,
    end: 60_000,
    cancelled: false,
  };
  vi.stubGlobal('crypto', undefined);
  onTestFinished(() => void vi.unstubAllGlobals());
  expect(() => toCalendar('Congress', [event], 0)).toThrow();
  provideRandomUuid(() => 'unused');
  expect(toCalendar('Congress', [event], 0)).toContain('UID:talk@brassard');
});
