import type { Equipment, Head } from '../../customers/records';
import { isVrf, systemOf } from '../../customers/systems';
import type { Id } from '../../records/common';
import { blankBranchBox } from '../blank';
import { adding, choice, figure, plain, removing, text, when } from '../fields';
import type { Change, Field, FigureField, Group, Section, TextField, Worked } from '../fields';
import { airChange, changeText, runName } from '../heads/air';
import { CHECK_KEYS, CHECKS } from '../heads/checks';
import { boxName, headName, markKey, repeatsIn, serialKey } from '../heads/naming';
import { headAfter, platedParts } from '../heads/parts';
import type { PathTo } from '../paths';
import type { Certificate, RunningData } from '../records';

const ANSWERS = [
  { value: true, label: 'OK' },
  { value: false, label: 'Fault', failure: true },
];

const isNetworked = ({ address, boxId, port }: Head): boolean => address !== '' || boxId !== null || port !== '';

/** A split's one head stands among the other fields, unless it holds something that only the table shows. */
export function hasHeadsTable({ equipment, headChecks }: Certificate): boolean {
  const [head, second] = equipment.indoorUnits;
  if (!head) return false;
  const checked = Object.values(headChecks[head.id] ?? {}).some((value) => value !== null && value !== '');
  const placed = head.tag !== '' || head.floor !== '' || head.capacityKw !== null || isNetworked(head);
  return second !== undefined || systemOf(equipment) !== 'split' || placed || checked;
}

/** Makes the serial field of any part, which asks when another part has the same. */
export function serialFields(equipment: Equipment): (path: PathTo<string>, serial: string) => TextField {
  const isRepeated = repeatsIn(platedParts(equipment).map(({ serial }) => serialKey(serial)));
  return (path, serial) =>
    text(path, 'Serial number', 'code', {
      ask: isRepeated(serialKey(serial)) && 'Another unit here has the same serial number',
    });
}

/** Its address, and where its pipes leave a branch box. Every head has the same fields, as they are columns. */
function networkFields(equipment: Equipment): (head: Head) => Field[] {
  const { indoorUnits, branchBoxes } = equipment;
  const portKey = ({ boxId, port }: Head): string => (markKey(port) ? `${boxId} ${markKey(port)}` : '');
  const sharesAddress = repeatsIn(indoorUnits.map(({ address }) => markKey(address)));
  const sharesPort = repeatsIn(indoorUnits.map(portKey));
  const addressed = isVrf(equipment) || indoorUnits.some(({ address }) => address !== '');
  const boxed = branchBoxes.length > 0;
  const ported = boxed || indoorUnits.some(({ port }) => port !== '');
  const boxes = branchBoxes.map(({ id }, index) => ({ value: id, label: boxName(index) }));
  return (head) => {
    const at = `equipment.indoorUnits.${head.id}` as const;
    const box = branchBoxes.find(({ id }) => id === head.boxId);
    const beyond = Number(head.port) > (box?.ports ?? Infinity) && `Its box has only ${box?.ports} ports`;
    return [
      ...when(
        addressed,
        text(`${at}.address`, 'Address', 'code', {
          problem: sharesAddress(markKey(head.address)) && 'Another indoor unit has this address',
        }),
      ),
      // A colleague may have removed its box meanwhile.
      ...when(boxed, choice(`${at}.boxId`, 'Branch box', boxes, box ? {} : { printed: '' })),
      ...when(
        ported,
        // Some makers let small heads share a port, so this only asks.
        text(`${at}.port`, 'Port', 'code', {
          ask: (sharesPort(portKey(head)) && 'Another indoor unit is on this port') || beyond,
        }),
      ),
    ];
  };
}

export function indoorSection(certificate: Certificate): Section {
  const { equipment } = certificate;
  const table = hasHeadsTable(certificate);
  const [serialField, network] = [serialFields(equipment), networkFields(equipment)];
  const sharesTag = repeatsIn(equipment.indoorUnits.map(({ tag }) => markKey(tag)));
  const groups = equipment.indoorUnits.map((head, index, all): Group => {
    const at = `equipment.indoorUnits.${head.id}` as const;
    const plate = [text(`${at}.model`, 'Model', 'code'), serialField(`${at}.serial`, head.serial)];
    const fields = table
      ? [
          text(`${at}.tag`, 'Tag', 'code', { ask: sharesTag(markKey(head.tag)) && 'Another indoor unit has this tag' }),
          text(`${at}.floor`, 'Floor', 'text'),
          text(`${at}.location`, 'Room', 'text'),
          ...plate,
          figure(`${at}.capacityKw`, 'Capacity', 'kw', { usual: [0.8, 60] }),
          ...network(head),
        ]
      : [...plate, text(`${at}.location`, 'Location', 'text')];
    return {
      key: head.id,
      title: `Indoor unit ${index + 1}`,
      row: { heading: 'Indoor unit', name: String(index + 1) },
      fields,
      remove:
        all.length > 1 ? removing(`Remove indoor unit ${index + 1}`, 'equipment.indoorUnits', head.id) : undefined,
    };
  });
  const add = adding('Add an indoor unit', 'equipment.indoorUnits', (id, draft) => headAfter(draft.equipment, id));
  return { title: 'Indoor units', groups: [...groups, { key: 'add', fields: [], adds: [add] }] };
}

/** Its heads stay, on no box. */
function removingBox(id: Id, index: number): Change {
  const { label, apply } = removing(`Remove branch box ${index + 1}`, 'equipment.branchBoxes', id);
  return {
    label,
    apply(draft, newId) {
      const indoorUnits = draft.equipment.indoorUnits.map((head) =>
        head.boxId === id ? { ...head, boxId: null, port: '' } : head,
      );
      return apply({ ...draft, equipment: { ...draft.equipment, indoorUnits } }, newId);
    },
  };
}

export function boxesSection({ equipment }: Certificate): Section {
  const serialField = serialFields(equipment);
  const groups = equipment.branchBoxes.map(({ id, serial }, index): Group => {
    const at = `equipment.branchBoxes.${id}` as const;
    return {
      key: id,
      title: `Branch box ${index + 1}`,
      row: { heading: 'Branch box', name: String(index + 1) },
      fields: [
        text(`${at}.model`, 'Model', 'code'),
        serialField(`${at}.serial`, serial),
        text(`${at}.location`, 'Location', 'text'),
        figure(`${at}.ports`, 'Ports', 'count', { usual: [1, 16] }),
      ],
      remove: removingBox(id, index),
    };
  });
  const add = adding('Add a branch box', 'equipment.branchBoxes', (id, draft) => ({
    ...blankBranchBox(id),
    model: draft.equipment.branchBoxes.at(-1)?.model ?? '',
  }));
  const offered = groups.length > 0 || isVrf(equipment);
  return { title: 'Branch boxes', groups: [...groups, ...when(offered, { key: 'add', fields: [], adds: [add] })] };
}

const labelled = (run: string, label: string): string => (run ? `${run} ${label.toLowerCase()}` : label);

function airFields({ air, mode }: RunningData, index: number, id: Id, run: string = ''): FigureField[] {
  const warmed = airChange(air[id]) ?? 0;
  const wrongWay = mode === 'cooling' ? warmed > 0 : mode === 'heating' && warmed < 0;
  return [
    figure(`running.${index}.air.${id}.onC`, labelled(run, 'Air on'), 'celsius', { usual: [0, 40] }),
    figure(`running.${index}.air.${id}.offC`, labelled(run, 'Air off'), 'celsius', {
      usual: [0, 65],
      ask: wrongWay && `In ${mode}, air off should be ${warmed > 0 ? 'colder' : 'warmer'} than air on`,
    }),
  ];
}

function airDifference({ air }: RunningData, id: Id, run: string = ''): Worked[] {
  const change = airChange(air[id]);
  return change === null ? [] : [{ label: labelled(run, 'Air difference'), value: changeText(change) }];
}

const soleHead = (certificate: Certificate): Head | undefined =>
  hasHeadsTable(certificate) ? undefined : certificate.equipment.indoorUnits[0];

/** A split's air readings stand among those of its run. */
export function soleAirFields(certificate: Certificate, data: RunningData, index: number): FigureField[] {
  const head = soleHead(certificate);
  return head ? airFields(data, index, head.id) : [];
}

export function soleAirDifference(certificate: Certificate, data: RunningData): Worked[] {
  const head = soleHead(certificate);
  return head ? airDifference(data, head.id) : [];
}

const checkFields = (id: Id): Field[] => [
  figure(`headChecks.${id}.airflowM3h`, 'Airflow', 'airflow', { more: true, usual: [100, 8000] }),
  ...CHECK_KEYS.map((key) => choice(`headChecks.${id}.${key}`, CHECKS[key], ANSWERS)),
  text(`headChecks.${id}.checkedBy`, 'Checked by', 'name'),
  plain('date', `headChecks.${id}.checkedOn`, 'Checked on'),
];

/** A row for each head, with its air in every run and, at commissioning, its checks. */
export function headReadingsSection(certificate: Certificate): Section {
  const { equipment, running, headChecks, type } = certificate;
  const heads = hasHeadsTable(certificate) ? equipment.indoorUnits : [];
  const installing = type === 'commissioning';
  const groups = heads.map((head, number): Group => {
    const name = headName(head, number);
    return {
      key: head.id,
      title: `Indoor unit ${name}`,
      row: { heading: 'Indoor unit', name },
      fields: [
        ...running.flatMap((data, index) => airFields(data, index, head.id, runName(running, index))),
        // An open draft has checks for every head, and a submitted one only for those that were checked.
        ...(installing && head.id in headChecks ? checkFields(head.id) : []),
      ],
      moreLabel: 'Airflow',
      worked: running.flatMap((data, index) => airDifference(data, head.id, runName(running, index))),
    };
  });
  const failed = installing && heads.some(({ id }) => CHECK_KEYS.some((key) => headChecks[id]?.[key] === false));
  return { title: 'Indoor unit readings', groups, failed };
}
