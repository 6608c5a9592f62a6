import type * as z from 'zod';
import { requiredText } from '../../fields';
import { brokenRule } from '../../issues';
import { isRemark, problem, type Remark } from '../findings';
import type { CellReader } from '../table/readCells';
import { joinList, oneLine, splitList } from '../text';

/** Holds a value to the schema that the app's forms use for it. */
export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value | Remark {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const { rule, limit } = issue
    ? brokenRule(Object.assign(issue, { input: value }))
    : { rule: 'invalid' as const };
  return { key: `rules.${rule}`, facts: { limit } };
}

export const paragraphs =
  (schema: z.ZodType<string>): CellReader =>
  (text) =>
    checked(schema, text);

export const line =
  (schema: z.ZodType<string>): CellReader =>
  (text) =>
    checked(schema, oneLine(text));

export const list =
  (schema: z.ZodType<string[]>): CellReader =>
  (text) => {
    const items = checked(schema, splitList(text));
    return isRemark(items) ? items : joinList(items);
  };

/** The name of a track, a stage or a hall. */
export const readName = line(requiredText(200));

/** What a spreadsheet makes of a long number, losing its last digits. */
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

/** An id or a badge number, which is text even when it looks like a number. */
export const code =
  (schema: z.ZodType<string>): CellReader =>
  (text) =>
    ROUNDED_NUMBER.test(text)
      ? problem('roundedNumber')
      : checked(
          schema,
          oneLine(text)
            .normalize('NFKC')
            .replace(/^'(?=\d)/, ''),
        );

export const readId = code(requiredText(200));
