import { blankHead } from '../blank';
import { adding, figure, type FigureField, type Group, type Section } from '../fields';
import type { Certificate, RunningData } from '../records';
import { componentGroups } from './equipment';

export function indoorSection(certificate: Certificate): Section {
  // The heads of a multi or a VRF are usually one model, so each new one starts with that of the last.
  const add = adding('Add an indoor unit', 'equipment.indoorUnits', (id, { equipment }) => ({
    ...blankHead(id),
    model: equipment.indoorUnits.at(-1)?.model ?? '',
  }));
  return {
    title: 'Indoor units',
    groups: [...componentGroups(certificate, 'indoorUnits', 'Indoor unit', 1), { key: 'add', fields: [], adds: [add] }],
  };
}

function airFields(data: RunningData, at: `running.${number}`, unitId: string): FigureField[] {
  const { onC = null, offC = null } = data.air[unitId] ?? {};
  const warmed = onC === null || offC === null ? 0 : offC - onC;
  const wrongWay = data.mode === 'cooling' ? warmed > 0 : data.mode === 'heating' && warmed < 0;
  return [
    figure(`${at}.air.${unitId}.onC`, 'Air on', 'celsius', { usual: [0, 40] }),
    figure(`${at}.air.${unitId}.offC`, 'Air off', 'celsius', {
      usual: [0, 65],
      ask: wrongWay && `In ${data.mode}, air off should be ${warmed > 0 ? 'colder' : 'warmer'} than air on`,
    }),
  ];
}

/** A split's air readings stand among those of its run. */
export function soleAirFields({ equipment }: Certificate, data: RunningData, index: number): FigureField[] {
  const [only, second] = equipment.indoorUnits;
  return only && !second ? airFields(data, `running.${index}`, only.id) : [];
}

export function airGroups({ equipment, running }: Certificate, data: RunningData, index: number): Group[] {
  const at = `running.${index}` as const;
  const run = running.length > 1 ? `Run ${index + 1}` : undefined;
  const heads = equipment.indoorUnits.map(({ id, location }, number): Group => {
    const name = [number + 1, location.trim()].filter(Boolean).join(', ');
    return {
      key: `${at}.${id}`,
      title: run ? `${run}, indoor unit ${name}` : `Indoor unit ${name}`,
      row: { heading: 'Indoor unit', name },
      fields: airFields(data, at, id),
    };
  });
  return heads.length > 1 ? heads : [];
}
