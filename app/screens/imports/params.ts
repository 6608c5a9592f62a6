import type { ImportKind } from '@brassard/domain/imports/schemas';

export type ImportsParams = {
  StaffImport: { kind: ImportKind };
};
