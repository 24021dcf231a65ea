import type { Route } from '@hvac/core/protocol/api';
import { STAMP_HEADER } from '@hvac/core/protocol/stamps';
import { readCursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import { checkStamp } from '../controllers/goneBack';
import { latestStamp } from '../models/stamps';
import { Refusal } from '../refusal';

interface Exchange {
  name: Route;
  request: Request;
  response: Response;
}

/** Checks the stamp that a device shows, and gives it one that covers the answer. */
export async function withStamps<Answer>(
  context: Context,
  companyId: Id,
  { name, request, response }: Exchange,
  answer: () => Promise<Answer>,
): Promise<Answer> {
  const shown = request.get(STAMP_HEADER);
  if (shown === undefined) return answer();
  const epoch = await checkStamp(context, companyId, shown);
  const { since } = request.query;
  // Such a device compares, and has no use for a page from the beginning.
  if (name === 'GET /sync/pull' && typeof since === 'string' && readCursor(since).epoch !== epoch)
    throw new Refusal('restored');
  const answered = await answer();
  const stamp = await latestStamp(context, companyId);
  if (stamp) response.set(STAMP_HEADER, stamp).append('Access-Control-Expose-Headers', STAMP_HEADER);
  return answered;
}
