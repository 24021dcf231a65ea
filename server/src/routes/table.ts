import * as account from '@hvac/core/protocol/account';
import type { Reply, Route } from '@hvac/core/protocol/api';
import * as company from '@hvac/core/protocol/company';
import * as records from '@hvac/core/protocol/records';
import * as restores from '@hvac/core/protocol/restores';
import type { Request } from 'express';
import { isLocal } from '../config/config';
import type { Context } from '../context';
import { keepBackup, listBackups } from '../controllers/backups';
import { confirm, createCompany, deleteCompany, purchase, setPrefix } from '../controllers/company';
import { compare } from '../controllers/compare';
import { cancelInvite, createInvite, lookUpInvite, redeemInvite } from '../controllers/invites';
import { checksum, download, missingFiles, upload } from '../controllers/media';
import { roster, rotate, rotationsFrom, setRole } from '../controllers/members';
import { uploadPiece } from '../controllers/pieces';
import { proofFor, showProof } from '../controllers/proofs';
import { resend } from '../controllers/resend';
import * as sessions from '../controllers/sessions';
import { issue, pull, push } from '../controllers/sync';
import type { Providers } from '../identity/providers';
import { fileReply, incomingFile, type RawReply, recordsReply } from '../middleware/bodies';
import { check } from '../middleware/input';
import type { Caller, Seat, Session } from '../models/sessions';

interface Call {
  request: Request;
  body: unknown;
}

/** A route that has nothing to say returns nothing. */
type Answer<Name extends Route> = Promise<
  Reply<Name> | RawReply | (Reply<Name> extends Record<string, never> ? void : never)
>;

/** A master's routes are a member's here: the role is checked under the company's lock. */
export type Handler<Name extends Route> =
  | { anyone(call: Call): Answer<Name> }
  | { signedIn(session: Session, call: Call, seat: Seat | null): Answer<Name> }
  | { member(caller: Caller, call: Call): Answer<Name> };

const idIn = ({ request }: Call, name: string = 'id'): string => check(records.id, request.params[name]);

export function routeTable(context: Context, providers: Providers): { [Name in Route]: Handler<Name> } {
  const { config } = context;
  return {
    'GET /server': {
      anyone: async () => ({
        providers: providers.offered,
        billing: isLocal(config) ? 'local' : 'operator',
        supportContact: config.supportContact,
        signUp: config.signUpOpen,
        receiptKey: context.receipts.publicKey,
      }),
    },
    'POST /auth/local/token': {
      async anyone({ body }) {
        const { name, nonce } = check(account.localTokenRequest, body);
        return { idToken: await providers.signLocal(name, nonce) };
      },
    },
    'POST /auth/session': {
      anyone: ({ body }) => sessions.signIn(context, providers, check(account.signInRequest, body)),
    },
    'POST /auth/fate': {
      anyone: async ({ body }) => ({ fate: await sessions.fateOf(context, check(account.fateRequest, body)) }),
    },
    'DELETE /auth/session': {
      signedIn: (session, _, seat) => sessions.signOut(context, session, seat, session.sessionId),
    },
    'GET /auth/sessions': {
      signedIn: async (session) => ({ sessions: await sessions.listSessions(context, session) }),
    },
    'DELETE /auth/sessions': { signedIn: (session, _, seat) => sessions.signOut(context, session, seat, 'others') },
    'DELETE /auth/sessions/:id': {
      signedIn: (session, call, seat) => sessions.signOut(context, session, seat, idIn(call)),
    },
    'GET /account': { signedIn: (session) => sessions.account(context, session) },
    'DELETE /account': { signedIn: (session, _, seat) => sessions.deleteAccount(context, session, seat) },

    'POST /company': {
      signedIn: (session, { body }) => createCompany(context, session, check(company.createCompanyRequest, body)),
    },
    'PUT /company/prefix': {
      member: (caller, { body }) => setPrefix(context, caller, check(company.prefixRequest, body).prefix),
    },
    'PUT /company/plan': {
      member: (caller, { body }) => purchase(context, caller, check(company.planRequest, body).plan),
    },
    'POST /company/confirm': {
      member: (caller, { body }) => confirm(context, caller, check(company.confirmRequest, body)),
    },
    'POST /company/proof': { anyone: ({ body }) => showProof(context, check(restores.proofRequest, body).proof) },
    'DELETE /company': { member: (caller) => deleteCompany(context, caller) },

    'GET /members': { member: (caller) => roster(context, caller) },
    'PUT /members/:id/role': {
      member: (caller, call) => setRole(context, caller, idIn(call), check(company.roleRequest, call.body).role),
    },
    'POST /keys/rotate': { member: (caller, { body }) => rotate(context, caller, check(company.rotateRequest, body)) },
    'GET /keys/rotations': {
      async member(caller, { request }) {
        const { from, proven } = check(company.rotationsQuery, request.query);
        const rotations = await rotationsFrom(context, caller, from);
        return proven === undefined
          ? rotations
          : { ...rotations, proof: await proofFor(context, caller.companyId, proven) };
      },
    },
    'POST /invites': {
      member: (caller, { body }) => createInvite(context, caller, check(company.inviteRequest, body)),
    },
    'DELETE /invites/:code': {
      member: (caller, { request }) => cancelInvite(context, caller, check(company.inviteCode, request.params.code)),
    },
    'POST /invites/look-up': {
      signedIn: (session, { body }) => lookUpInvite(context, session, check(company.lookUpRequest, body)),
    },
    'POST /invites/redeem': {
      signedIn: (session, { body }) => redeemInvite(context, session, check(company.redeemRequest, body)),
    },

    'POST /sync/push': { member: (caller, { body }) => push(context, caller, check(records.pushRequest, body)) },
    'GET /sync/pull': {
      async member(caller, { request }) {
        const { packed, ...fields } = await pull(context, caller, check(records.pullQuery, request.query));
        return recordsReply(fields, packed);
      },
    },
    'POST /sync/compare': {
      member: (caller, { body }) => compare(context, caller, check(restores.compareRequest, body)),
    },
    'POST /sync/resend': { member: (caller, { body }) => resend(context, caller, check(records.resendRequest, body)) },
    'POST /certificates/:id/issue': {
      member: (caller, call) => issue(context, caller, idIn(call), check(records.issueRequest, call.body)),
    },

    'POST /media': {
      async member(caller, { request }) {
        const query = check(account.uploadQuery, request.query);
        await upload(context, caller, query, incomingFile(request));
        return { key: query.id };
      },
    },
    'POST /media/pieces': {
      member: async (caller, { request }) => ({
        missing: await uploadPiece(context, caller, check(account.pieceQuery, request.query), incomingFile(request)),
      }),
    },
    'GET /media/:key/sha256': {
      member: async (caller, call) => ({ sha256: await checksum(context, caller, idIn(call, 'key')) }),
    },
    'GET /media/:key': {
      member: async (caller, call) =>
        fileReply(await download(context, caller, idIn(call, 'key'), check(account.downloadQuery, call.request.query))),
    },
    'POST /media/missing': {
      member: async (caller, { body }) => ({
        ids: await missingFiles(context, caller, check(account.mediaIds, body).ids),
      }),
    },
    'POST /backups': { member: (caller, { body }) => keepBackup(context, caller, check(account.backupRequest, body)) },
    'GET /backups': { member: async (caller) => ({ backups: await listBackups(context, caller) }) },
  };
}
