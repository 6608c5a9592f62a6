import { sessionSchema } from '../../agenda/schemas';
import { fold } from '../../text/fold';
import { isRemark, problem, type Remark } from '../findings';
import type { CellReader } from '../table/readCells';
import { wordsOf } from '../text';
import { checked } from './text';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/;
const LONGEST_NUMBER = 40;
const AMOUNT = String.raw`(\d+(?:[.,]\d+)?) ?`;
const WITH_UNITS = new RegExp(
  `^(?:pt)?(?:${AMOUNT}(?:h|hrs?|hours?|heures?)\\.? ?)?(?:${AMOUNT}(?:m|mn|mins?|minutes?|')?\\.?)?$`,
);
const AS_CLOCK = /^(\d{1,2}):([0-5]\d)(?::00)?$/;
const IN_THOUSANDS = /^[1-9]\d{0,2}([\s.,'’]\d{3})+$/;

const plain = (text: string) => (text.length > LONGEST_NUMBER ? '?' : fold(text));
const decimal = (text = '0') => (DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN);
const asText = (result: number | null | Remark) => (isRemark(result) ? result : String(result));

/** "1:30", "1h30", "90 min" or "PT1H30M". */
function minutesIn(text: string): number {
  const [whole, hours, minutes] = AS_CLOCK.exec(text) ?? WITH_UNITS.exec(text) ?? [];
  return whole ? decimal(hours) * 60 + decimal(minutes) : NaN;
}

export const readCmeHours: CellReader = (cell) => {
  const text = plain(cell).replace(/ ?(cme|credits?|points?)\b/g, '');
  const hours = DECIMAL.test(text) ? decimal(text) : minutesIn(text) / 60;
  if (!Number.isFinite(hours)) return problem('number');
  const result = checked(sessionSchema.shape.cmeHours, hours);
  return isRemark(result) && result.key === 'rules.step'
    ? problem('quarterHour', { below: Math.floor(hours * 4) / 4, above: Math.ceil(hours * 4) / 4 })
    : asText(result);
};

export const readCapacity: CellReader = (cell, heading) => {
  const text = plain(cell);
  if (/^(unlimited|no limit|none|illimitee?)$/.test(text)) return '';
  const seats = decimal(IN_THOUSANDS.test(text) ? text.replace(/\D/g, '') : text);
  if (!Number.isInteger(seats)) return problem('wholeNumber');
  // Exports with a "seats" column fill it with 0 wherever there is no limit.
  if (seats === 0) return /seats/i.test(heading) ? '' : problem('noSeats');
  return asText(checked(sessionSchema.shape.capacity, seats));
};

/** A bare number below this may well mean hours. */
const SHORTEST_TALK_MINUTES = 5;
const MINUTES_IN_A_DAY = 24 * 60;

export function readMinutes(cell: string, heading: string): number | Remark {
  const text = plain(cell);
  let minutes = DECIMAL.test(text) ? decimal(text) : minutesIn(text);
  if (DECIMAL.test(text) && minutes > 0) {
    const unit = wordsOf(heading).join(' ');
    if (/hours|heures|\b(h|hrs?)\b/.test(unit)) minutes *= 60;
    else if (!unit.includes('min') && (minutes < SHORTEST_TALK_MINUTES || !Number.isInteger(minutes))) {
      return problem('durationUnit');
    }
  }
  return minutes >= 1 && minutes <= MINUTES_IN_A_DAY ? Math.round(minutes) : problem('duration');
}
