import type { Equipment } from '../customers/records';
import { systemOf } from '../customers/systems';
import { searchKey } from '../text/keys';
import { rateFor } from './pipeRuns';
import type { Certificate, PipeRun, Reading } from './records';

type Plate = Pick<Equipment, 'manufacturer' | 'model' | 'refrigerant' | 'typedGwp' | 'factoryChargeGrams'>;

/** What is true of every system of one model. Never a reading, a serial or a result. */
export interface ModelFacts extends Plate, Partial<Pick<Equipment, 'system' | 'capacityKw'>> {
  /** The further modules' models. The charge and capacity are those of them all together. */
  modules: string[];
  psBar?: Reading;
  prechargedM?: Reading;
  runs: Pick<PipeRun, 'liquidMm' | 'gasMm' | 'thirdMm' | 'gramsPerMetre'>[];
}

export function modelFactsOf({ equipment, pipework, pressure }: Certificate): ModelFacts {
  const { manufacturer, model, refrigerant, typedGwp, factoryChargeGrams, capacityKw } = equipment;
  const system = systemOf(equipment);
  const runs = pipework.runs
    .filter(({ liquidMm }, index, all) => liquidMm && all.findIndex((run) => run.liquidMm === liquidMm) === index)
    .map(({ liquidMm, gasMm, thirdMm }) => ({
      liquidMm,
      gasMm,
      thirdMm,
      gramsPerMetre: rateFor(pipework.runs, liquidMm),
    }));
  return {
    ...{ manufacturer, model, refrigerant, typedGwp, factoryChargeGrams, capacityKw },
    system: system === 'split' ? null : system,
    modules: equipment.modules.map((each) => each.model),
    psBar: pressure.psBar,
    prechargedM: pipework.prechargedM,
    runs,
  };
}

/** The same for the same modules in any order. */
export const modulesKey = (models: readonly string[]): string => models.map(searchKey).sort().join(' ');
