import { randomUUID } from 'node:crypto';
import {
  codeRequestSchema,
  delegateSchema,
  preferencesSchema,
  profileSchemaFor,
  revocationSchema,
  verificationSchema,
  type Delegate,
  type SignedIn,
} from '@brassard/domain/account/schemas';
import { judgeCode, refusalOfNewCode, RESEND_DELAY, stubOf } from '@brassard/domain/account/signInRules';
import { toIso } from '@brassard/domain/time/clock';
import { SECOND } from '@brassard/domain/time/durations';
import { signInRefusal } from '../../server/auth/codes';
import { Refusal } from '../../server/refusal';
import { changed, type Call, type OpenCall, type Routes } from './route';

/** No mail is sent: the code that was asked for is always this one. */
export const SIGN_IN_CODE = '204170';

export const openRoutes: Routes<OpenCall> = {
  'GET /health': () => ({ service: 'brassard' }),

  'GET /congress/summary'({ records }) {
    const { name, firstDay, lastDay } = records.congress;
    return { name, firstDay, lastDay };
  },

  'POST /auth/request-code'({ records, body, now }) {
    const { email } = codeRequestSchema.parse(body);
    const account = records.accounts.find((one) => one.email === email);
    if (!account) throw new Refusal(404, 'auth.errors.not_registered');
    const refusal = refusalOfNewCode(account.signIn, now);
    if (refusal) throw signInRefusal(refusal);
    const wrongTries = account.signIn?.wrongTries ?? 0;
    account.signIn = { codeHash: SIGN_IN_CODE, sentAt: toIso(now), wrongTries, lockedUntil: null };
    return { retryAfterSeconds: RESEND_DELAY / SECOND };
  },

  'POST /auth/verify'({ records, body, now }): SignedIn {
    const { email, code } = verificationSchema.parse(body);
    const account = records.accounts.find((one) => one.email === email);
    if (!account?.signIn) throw new Refusal(401, 'auth.errors.code_expired');
    const { refusal, changes } = judgeCode(account.signIn, code, now);
    Object.assign(account.signIn, changes);
    if (refusal) throw signInRefusal(refusal);
    const token = randomUUID();
    records.tokens.set(token, account);
    return { token, delegate: delegateSchema.parse(account) };
  },

  'POST /auth/revoke'({ records: { tokens }, body }) {
    const { stub } = revocationSchema.parse(body);
    for (const token of tokens.keys()) if (stubOf(token) === stub) tokens.delete(token);
  },
};

function changeMe({ caller, tell }: Call, fields: Partial<Delegate>): Delegate {
  tell([caller.id], changed('me', 'matches'));
  return delegateSchema.parse(Object.assign(caller, fields));
}

export const accountRoutes: Routes = {
  'POST /auth/sign-out': ({ records, token }) => void records.tokens.delete(token),
  'GET /me': ({ caller }) => delegateSchema.parse(caller),
  'PUT /me/preferences': (call) => changeMe(call, preferencesSchema.parse(call.body)),
  'PUT /me'(call) {
    const profile = profileSchemaFor(call.records.congress.tracks.length).parse(call.body);
    return changeMe(call, { ...profile, profileComplete: true });
  },
};
