import { call } from '../../api/client';
import type { Client, Standing } from '../types';

/** Asks the server now. Otherwise the standing is as old as the last pull. */
export async function refreshStanding({ api, standing }: Pick<Client, 'api' | 'standing'>): Promise<Standing> {
  const { membership } = await call(api, 'GET /account');
  if (membership) await standing.save(membership.standing);
  return standing.getState();
}
