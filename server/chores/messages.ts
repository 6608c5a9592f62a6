import { loggable } from '../logging';
import { Refusal } from '../refusal';
import type { ChoreName, InputOf } from './choreRunner';

export interface Order<Name extends ChoreName = ChoreName> {
  id: number;
  name: Name;
  input: InputOf<Name>;
}

/** Between threads an error loses its class and its fields, which decide the answer. */
export const packError = (error: Error & { severity?: string }) =>
  error instanceof Refusal
    ? { refusal: [error.status, error.key, error.details] as const }
    : { fault: { ...loggable(error), severity: error.severity } };

type PackedError = ReturnType<typeof packError>;

export const unpackError = ({ refusal, fault }: PackedError): Error =>
  refusal ? new Refusal(...refusal) : Object.assign(new Error(), fault);

export type Outcome = { id: number } & ({ output: unknown } | { error: PackedError });
