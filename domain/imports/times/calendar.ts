import { toIso } from '../../time/clock';
import { problem, type Remark } from '../findings';
import { DATE_ORDERS, type DateOrder, type ImportReport } from '../schemas';
import { highest } from '../table/sheet';
import type { WrittenDate } from './writtenDate';

type FileOrder = ImportReport['dateOrder'];
type EitherOrder = Extract<WrittenDate, { form: 'eitherOrder' }>;

/** Settles what written dates mean, given the days of the congress. */
export function congressCalendar(days: string[]) {
  const years = [...new Set(days.map((day) => Number(day.slice(0, 4))))];
  const fits = (day = '') => days.includes(day);
  const outside = problem('outsideCongress', {
    firstDay: days[0],
    lastDay: days.at(-1),
  });

  function calendarDay(year: number | undefined, month: number, day: number): string | undefined {
    const candidates = (year === undefined ? years : [year]).flatMap((candidate) => {
      const date = new Date(Date.UTC(candidate, month - 1, day));
      return date.getUTCMonth() === month - 1 ? [toIso(date.getTime()).slice(0, 10)] : [];
    });
    return candidates.find(fits) ?? candidates[0];
  }

  const inOrder = ({ year, first, second }: EitherOrder, order: DateOrder) =>
    order === 'dayFirst' ? calendarDay(year, second, first) : calendarDay(year, first, second);

  /** One order holds for a whole file: the one that puts more of its dates in the congress. */
  function orderOf(dates: WrittenDate[]): FileOrder {
    const open = dates
      .filter((date) => date.form === 'eitherOrder')
      .filter(({ first, second }) => first !== second);
    if (open.length === 0) return null;
    const count = (order: DateOrder, test: (day?: string) => boolean) =>
      open.filter((date) => test(inOrder(date, order))).length;
    const score = (order: DateOrder) => count(order, fits) * (open.length + 1) + count(order, Boolean);

    const isTied = score('dayFirst') === score('monthFirst');
    return isTied && count('dayFirst', fits) > 0 ? 'ambiguous' : (highest(DATE_ORDERS, score) ?? null);
  }

  function dayOf(date: WrittenDate, order: FileOrder): string | Remark {
    switch (date.form) {
      case 'calendar':
        return calendarDay(date.year, date.month, date.day) ?? problem('noSuchDate');
      case 'congressDay':
        return days[date.position - 1] ?? outside;
      case 'weekday': {
        const [day, another] = days.filter(
          (candidate) => new Date(candidate).getUTCDay() === date.weekday % 7,
        );
        return another ? problem('noDate') : (day ?? outside);
      }
      case 'eitherOrder':
        if (order === 'ambiguous' && date.first !== date.second) return problem('dateOrder');
        return (
          inOrder(date, order === 'monthFirst' ? order : 'dayFirst') ??
          problem(
            order && order !== 'ambiguous' && DATE_ORDERS.some((other) => inOrder(date, other))
              ? order
              : 'noSuchDate',
          )
        );
    }
  }

  return { fits, outside, orderOf, dayOf };
}
