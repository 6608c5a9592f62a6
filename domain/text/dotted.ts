/** Joins the parts that are there: "Booth C12 · Hall 2". */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
