import { withModelKw } from '@hvac/core/certificates/heads/rows';
import { formatFigure } from '@hvac/core/certificates/quantities';
import type { ReactElement } from 'react';
import { useKnownHeadKw } from '../../../../store/certificates/knownModels';
import { useDraft, useEditor } from '../context';
import { Suggestion } from '../Suggestion';

/** Offers the kW of each model that the company has commissioned before. */
export function KnownKw(): ReactElement {
  const { change } = useEditor();
  const knownKw = useKnownHeadKw();
  const lacking = useDraft().equipment.indoorUnits.filter(({ capacityKw }) => capacityKw === null);
  const offers = [...new Set(lacking.map(({ model }) => model))].flatMap((model) => {
    const known = knownKw(model);
    return known ? [{ model, ...known }] : [];
  });
  return (
    <>
      {offers.map(({ model, kw, source }) => (
        <Suggestion
          key={model}
          icon="history"
          title={`Use ${formatFigure(kw, 'kw')} for each ${model}`}
          detail={`From ${source}`}
          onPress={() => change((draft) => withModelKw(draft, model, kw))}
        />
      ))}
    </>
  );
}
