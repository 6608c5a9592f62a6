import { writePersonalData } from '../account/personalData';
import { signApplePass } from '../badge/applePass';
import { certificateFile, postersFile } from '../cme/pdf/files';
import { cmeSpreadsheet } from '../cme/spreadsheets';
import { totalsJson } from '../cme/totals';
import { currentRecordsCsv, importFile, problemsCsv } from '../imports/pipeline';
import { matchEveryone } from '../network/matches/recompute';
import { readOverview } from '../staff/overview';

/** The work that takes long enough to hold up other requests. What goes in and comes out is plain data. */
export const CHORES = {
  writePersonalData,
  signApplePass,
  certificateFile,
  postersFile,
  cmeSpreadsheet,
  totalsJson,
  importFile,
  problemsCsv,
  currentRecordsCsv,
  readOverview,
  matchEveryone,
};
