import { searchKey } from '@hvac/core/text/keys';
import { knownHeads, knownModels, type KnownHead, type KnownModel } from '../../data/certificates/knownModels';
import { useLive } from '../live';

/* Neither follows certificates, since the draft being typed is one. */

export function useKnownModels(text: string): KnownModel[] {
  return useLive(['unit'], ({ records }) => knownModels(records, text), [searchKey(text)]).data ?? [];
}

/** A head's kW, from the last commissioning that had its model. */
export function useKnownHeadKw(): (model: string) => KnownHead | null {
  const { data = {} } = useLive(['unit'], ({ records }) => knownHeads(records));
  return (model) => (Object.hasOwn(data, searchKey(model)) ? (data[searchKey(model)] ?? null) : null);
}
