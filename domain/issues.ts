import type * as z from 'zod';

/** A `refine` names one of these in its `params.rule`. */
const CUSTOM_RULES = ['timeZone', 'endBeforeStart', 'tooManyDays', 'website'] as const;

export type BrokenRule =
  | (typeof CUSTOM_RULES)[number]
  | 'required'
  | 'tooLong'
  | 'tooFew'
  | 'tooMany'
  | 'tooSmall'
  | 'tooBig'
  | 'step'
  | 'email'
  | 'invalid';

/** Names the rule that a value broke, so that a form and the server can each word it in the user's language. */
export function brokenRule(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): {
  rule: BrokenRule;
  limit?: number;
} {
  switch (issue.code) {
    case 'too_small': {
      const rule = issue.origin === 'string' ? 'required' : issue.origin === 'array' ? 'tooFew' : 'tooSmall';
      return { rule, limit: Number(issue.minimum) + (issue.inclusive === false ? 1 : 0) };
    }
    case 'too_big': {
      const rule = issue.origin === 'string' ? 'tooLong' : issue.origin === 'array' ? 'tooMany' : 'tooBig';
      return { rule, limit: Number(issue.maximum) };
    }
    case 'not_multiple_of':
      return { rule: 'step', limit: issue.divisor };
    case 'custom':
      return {
        rule: CUSTOM_RULES.find((rule) => rule === issue.params?.rule) ?? 'invalid',
        limit: Number(issue.params?.limit),
      };
    default:
      if (issue.input === undefined || issue.input === '') return { rule: 'required' };
      return { rule: issue.code === 'invalid_format' && issue.format === 'email' ? 'email' : 'invalid' };
  }
}
