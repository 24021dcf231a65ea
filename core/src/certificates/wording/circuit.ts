import type { Head } from '../../customers/records';
import { isVrf } from '../../customers/systems';
import { boxName } from '../heads/naming';
import { formatNumber } from '../quantities';
import type { Certificate, PipeRun } from '../records';
import type { Circuit, CircuitPart, WordedSection } from './schema';

const SCHEMATIC = 'Schematic only: pipe routes, joints and their order are not shown.';

const given = (...lines: string[]): string[] => lines.map((line) => line.trim()).filter(Boolean);

/** "6.35 / 12.7", in the order that `sizesNote` names. */
function sizesOf({ liquidMm, gasMm, thirdMm }: PipeRun): string {
  const sizes = [liquidMm, gasMm, ...(thirdMm === null ? [] : [thirdMm])];
  return sizes.every((mm) => mm === null) ? '' : sizes.map((mm) => (mm === null ? '–' : formatNumber(mm))).join(' / ');
}

/** A run that names no head could be anywhere, so its sizes are listed and not placed. */
function sizesNote({ pipework: { runs }, equipment }: Certificate): string {
  if (!runs.some(sizesOf)) return '';
  const unplaced = runs.filter(({ headId }) => !equipment.indoorUnits.some(({ id }) => id === headId));
  const sizes = [...new Set(given(...unplaced.map(sizesOf)))].map((each) => each.replaceAll(' ', '\xa0')).join('; ');
  const order = `liquid / gas${runs.some(({ thirdMm }) => thirdMm !== null) ? ' / high/low-pressure gas' : ''}`;
  return `Pipe sizes in mm, as ${order}${sizes && `: ${sizes}`}.`;
}

function circuitOf(certificate: Certificate): Circuit {
  const { equipment, pipework } = certificate;
  const { modules, branchBoxes, indoorUnits } = equipment;
  const outdoor = [equipment, ...modules].map(({ model }, index): CircuitPart => ({
    name: modules.length > 0 ? `Outdoor module ${index + 1}` : 'Outdoor unit',
    lines: given(model),
  }));
  const headsWhere = (belongs: (head: Head) => boolean): Circuit['branches'][number]['heads'] =>
    indoorUnits.flatMap((head, index) => {
      if (!belongs(head)) return [];
      const sizes = given(...pipework.runs.filter(({ headId }) => headId === head.id).map(sizesOf));
      const link = given(head.port.trim() && `Port ${head.port}`, ...new Set(sizes));
      return { name: head.tag.trim() || `Unit ${index + 1}`, lines: given(head.location), link };
    });
  const notes = given(SCHEMATIC, sizesNote(certificate));
  const [only] = outdoor;
  if (only && !isVrf(equipment) && modules.length + branchBoxes.length === 0) {
    return {
      type: 'circuit',
      outdoor: [],
      branches: [{ kind: 'outdoor', ...only, heads: headsWhere(() => true) }],
      notes,
    };
  }
  const boxes = branchBoxes.map(({ id, location }, index) => ({
    kind: 'box',
    name: boxName(index),
    lines: given(location),
    heads: headsWhere(({ boxId }) => boxId === id),
  }));
  const loose = headsWhere(({ boxId }) => !branchBoxes.some(({ id }) => id === boxId));
  // Where there are boxes, a head that names none may be on any of them, or on none.
  const viaBoxes = boxes.length > 0 || equipment.system === 'heatRecovery';
  const others = viaBoxes ? { kind: 'unknown', name: 'No box recorded' } : { kind: 'pipe', name: '' };
  const branches = loose.length > 0 ? [...boxes, { ...others, lines: [], heads: loose }] : boxes;
  return { type: 'circuit', outdoor, branches, notes };
}

/** A split needs no drawing, and a service changes nothing in it. */
export function circuitWording(certificate: Certificate): WordedSection[] {
  const drawn = certificate.type === 'commissioning' && certificate.equipment.indoorUnits.length > 1;
  return drawn ? [{ key: 'circuit', title: 'Circuit', blocks: [circuitOf(certificate)] }] : [];
}
