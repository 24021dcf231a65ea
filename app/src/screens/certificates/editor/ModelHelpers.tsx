import { chargeIsOfOneModule, differences, offerText, recall, suits } from '@hvac/core/certificates/recall';
import { withStored } from '@hvac/core/certificates/paths';
import { rateFor } from '@hvac/core/certificates/pipeRuns';
import { formatFigure } from '@hvac/core/certificates/quantities';
import type { Id } from '@hvac/core/records/common';
import { searchKey } from '@hvac/core/text/keys';
import type { ReactElement } from 'react';
import type { KnownModel } from '../../../data/certificates/knownModels';
import { useKnownModels } from '../../../store/certificates/knownModels';
import { choose } from '../../../store/feedback';
import { useDraft, useEditor } from './context';
import { Question } from './EntryMessage';
import { Suggestion } from './Suggestion';

const MOST_OFFERS = 3;

/** For rows that are only looked at. */
function previewIds(): () => Id {
  let count = 0;
  return () => `preview-${++count}`;
}

/** What the company knows of the model that is being typed. It fills blanks, and asks before it replaces anything. */
export function KnownModels(): ReactElement {
  const draft = useDraft();
  const { change, get } = useEditor();
  const wanted = !draft.corrects && (draft.type === 'commissioning' || !draft.unitId);
  const offers = suits(draft, useKnownModels(wanted ? draft.equipment.model : '')).slice(0, MOST_OFFERS);

  async function use({ facts, source }: KnownModel): Promise<void> {
    const lines = differences(recall(get(), facts, previewIds()));
    const answers = [
      { value: 'filled', label: 'Keep mine, fill the rest' },
      { value: 'replaced', label: 'Replace mine' },
    ] as const;
    const question = { title: `Yours differs from ${source}`, message: lines.join('\n'), answers };
    const answer = lines.length > 0 ? await choose(question) : 'filled';
    if (answer) await change((latest, newId) => recall(latest, facts, newId)[answer]);
  }

  return (
    <>
      {offers.map((known) => {
        const name = [known.facts.model, ...known.facts.modules].join(' + ');
        const detail = `${offerText(draft, known.facts)}. From ${known.source}`;
        return (
          <Suggestion key={name} icon="history" title={`Use ${name}`} detail={detail} onPress={() => use(known)} />
        );
      })}
    </>
  );
}

export function ModulesCharge(): ReactElement | null {
  const draft = useDraft();
  const { model, modules } = draft.equipment;
  const alone = useKnownModels(modules.length > 0 ? model : '').find(({ facts }) => chargeIsOfOneModule(draft, facts));
  return alone ? <Question>{`That is the charge of ${model} alone. Add the other modules’ to it.`}</Question> : null;
}

/** For a liquid size that has no rate on this certificate yet. */
export function KnownRate({ runId }: { runId: Id }): ReactElement | null {
  const { equipment, pipework } = useDraft();
  const { change } = useEditor();
  const run = pipework.runs.find(({ id }) => id === runId);
  const liquidMm = run?.gramsPerMetre === null ? run.liquidMm : null;
  const known = useKnownModels(liquidMm ? equipment.model : '').find(
    ({ facts }) => searchKey(facts.model) === searchKey(equipment.model) && rateFor(facts.runs, liquidMm),
  );
  const rate = known && rateFor(known.facts.runs, liquidMm);
  return rate ? (
    <Suggestion
      icon="history"
      title={`Use ${formatFigure(rate, 'gramsPerMetre')}`}
      detail={`From ${known.source}`}
      onPress={() => change((draft) => withStored(draft, `pipework.runs.${runId}.gramsPerMetre`, rate))}
    />
  ) : null;
}
