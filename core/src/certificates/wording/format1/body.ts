// This folder prints the certificates that format 1 locked, which hold no wording of their own. It repeats that
// release's labels and formulas on purpose, and must never follow the live ones.

export type Figure = number | null;

export interface Component {
  id: string;
  model: string;
  serial: string;
  location: string;
}

export interface PressureRun extends Record<
  'testBar' | 'durationMin' | 'dropBar' | 'endBar' | 'startC' | 'endC',
  Figure
> {
  passed: boolean | null;
  startedAt: string | null;
  endedAt: string | null;
}

type RunningFigure =
  'ambientC' | 'suctionBar' | 'dischargeBar' | 'suctionPipeC' | 'liquidPipeC' | 'superheatK' | 'subcoolK';

export interface Running extends Record<RunningFigure, Figure> {
  mode: 'cooling' | 'heating' | null;
  air: Record<string, { onC?: Figure; offC?: Figure }>;
}

export interface Signature {
  printedName: string;
  signedAt: string;
}

/** As much of a pending, rejected or issued format 1 certificate as was printed. */
export interface Body {
  type: 'commissioning' | 'serviceQuick' | 'serviceFull';
  corrects: { number: string } | null;
  customer: { name: string; email: string; phone: string };
  site: { address: string; region: 'GB' | 'NI' };
  visitDate: string | null;
  nextServiceDate: string | null;
  decommissioned: { disposal: string } | null;
  equipment: Record<'manufacturer' | 'model' | 'serial' | 'location' | 'refrigerant', string> &
    Record<'typedGwp' | 'factoryChargeGrams' | 'additionalChargeGrams', Figure> &
    Record<'modules' | 'indoorUnits', Component[]> &
    Record<'hermetic' | 'leakDetection', boolean>;
  pipework: Record<
    'heightDifferenceM' | 'prechargedM' | 'allowanceGrams' | 'smallestRoomM2' | 'roomHeightM',
    Figure
  > & {
    method: 'split' | 'vrf';
    runs: Record<'liquidMm' | 'gasMm' | 'lengthM' | 'gramsPerMetre', Figure>[];
    mounting: 'floor' | 'wall' | 'ceiling' | null;
  };
  pressure: { performed: boolean; notPerformedReason: string; tightness: PressureRun; strength: PressureRun | null };
  vacuum: Record<'targetMicrons' | 'micronsReached' | 'holdMin' | 'riseMicrons', Figure> & {
    performed: boolean;
    notPerformedReason: string;
    unit: 'microns' | 'torr' | 'mbar';
    tripleEvacuation: boolean;
    passed: boolean | null;
  };
  gasLines: {
    direction: 'added' | 'recovered';
    grams: Figure;
    reason: string | null;
    origin: string | null;
    facility: { name: string; address: string; certNo: string };
    cylinderNo: string;
    consignmentNote: string;
  }[];
  leakCheck: {
    result: 'noLeak' | 'leakFound' | null;
    method: string | null;
    location: string;
    repaired: boolean;
    repair: string;
  };
  running: Running[];
  electrical: {
    phases: 1 | 3;
    supply: { volts: Figure; amps: Figure }[];
    insulationMOhm: Figure;
    insulationAbove: boolean;
    earthContinuityOhm: Figure;
  };
  instruments: { name: string; serial: string; calibratedOn: string | null }[];
  checklist: { label: string; answer: 'done' | 'failed' | 'notApplicable' | null; note: string }[];
  parts: { description: string; qty: Figure }[];
  defects: string;
  recommendations: string;
  result: 'pass' | 'passWithDefects' | 'fail' | null;
  photos: { caption: string; takenAt: string }[];
  engineerSignature: Signature | null;
  customerSignature: Signature | null;
  snapshot: {
    engineer: { displayName: string; fgasOperativeNo: string; category: string | null };
    fgas: Record<'gwp' | 'totalChargeGrams' | 'tonnesCo2e' | 'leakCheckMonths', Figure> &
      Record<'nextLeakCheckOn' | 'recheckOn', string | null>;
  };
}
