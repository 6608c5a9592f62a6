export const LIMITS = {
  elements: 200_000,
  nesting: 50,
  shapes: 10_000,
  points: 100_000,
  triangles: 300_000,
  metres: 2000,
  nameLength: 120,
  problems: 50,
};

export type ProblemCode =
  | 'noLevel'
  | 'repeatedLevel'
  | 'notSvg'
  | 'tooManyElements'
  | 'tooDeep'
  | 'tooManyShapes'
  | 'tooManyPoints'
  | 'tooDetailed'
  | 'unknownLayer'
  | 'noScale'
  | 'noFloor'
  | 'noEntrance'
  | 'badShape'
  | 'innerViewport'
  | 'tooFar'
  | 'noArea'
  | 'unnamed'
  | 'longName'
  | 'repeatedName'
  | 'offFloor'
  | 'blockedWalkway'
  | 'misaligned'
  | 'unreachable';

/** What is wrong with a drawing, as data, so that it can be worded in any language. */
export interface Problem {
  code: ProblemCode;
  file: string;
  /** The shape at fault, by its name or else its id. */
  shape?: string;
  /** The shape or file that it conflicts with. */
  other?: string;
  limit?: number;
}

export class DrawingError extends Error {
  readonly problems: Problem[];

  constructor(found: Problem[]) {
    const problems = found.slice(0, LIMITS.problems);
    super(problems.map((problem) => Object.values(problem).join(', ')).join('\n'));
    this.problems = problems;
  }
}

export type Report = (problem: Problem) => void;

/** Lets one stage of the build find all its problems before it stops, so that they can be mended together. */
export function reportingProblems<Result>(stage: (report: Report) => Result): Result {
  const problems = new Map<string, Problem>();
  const result = stage((problem) => problems.set(JSON.stringify(problem), problem));
  if (problems.size > 0) throw new DrawingError([...problems.values()]);
  return result;
}
