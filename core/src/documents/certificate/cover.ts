import { formatDate } from '../../dates/dates';
import { failedTests } from '../../certificates/sections/tests';
import { RESULT_LABELS } from '../../certificates/state';
import { TEMPLATE_VERSION } from '../../certificates/submit';
import type { Certificate } from '../../certificates/records';
import { formatInterval } from '../../certificates/fgas/format';
import { across, paragraph, shifted } from '../layout/blocks';
import type { Block } from '../layout/flow';
import { gap, inset, onPanel, overlay, stack, type Piece } from '../layout/marks';
import { GUTTER, HALF, WIDTH, ink, type } from '../layout/style';
import { textLines, textWidth } from '../layout/text';
import { kindOf, numberOf, type CertificateSource } from './source';
import { symbol, type Shape } from './symbols';

const RESULTS: Record<NonNullable<Certificate['result']>, { shape: Shape; fill: string }> = {
  pass: { shape: 'tick', fill: ink.pass },
  passWithDefects: { shape: 'alert', fill: ink.warn },
  fail: { shape: 'cross', fill: ink.fail },
};
const BAND_HEIGHT = 44;
const RESULT_WIDTH = 160;
const DATE_WIDTH = (WIDTH - RESULT_WIDTH) / 3;

function titleRow(source: CertificateSource): Piece {
  const number = numberOf(source);
  const numberWidth = Math.min(200, Math.max(90, textWidth(number, type.figure)));
  const width = WIDTH - numberWidth - 12;
  const reference = stack([
    paragraph('Certificate number', type.label, numberWidth, 1),
    paragraph(number, type.figure, numberWidth, 1),
  ]);
  const title = stack([
    paragraph(kindOf(source), type.title, width),
    paragraph('Air-conditioning and heat-pump equipment · F-Gas record', type.label, width),
  ]);
  return overlay([title, inset(reference, WIDTH - numberWidth, 6, 0)]);
}

function cell(label: string, value: string, width: number, colour?: string): Piece {
  const ofInk = colour ? { colour } : {};
  return stack([
    gap(8.5),
    paragraph(label, { ...type.label, ...ofInk }, width),
    paragraph(value, { ...type.figure, ...ofInk }, width),
  ]);
}

function resultCell(result: Certificate['result']): Piece {
  const look = result && RESULTS[result];
  const indent = look ? 41 : 14;
  const words = inset(
    cell('Result', result ? RESULT_LABELS[result] : 'Not recorded', RESULT_WIDTH - indent, ink.paper),
    indent,
  );
  const disc = { kind: 'box', x: 11, y: 11, width: 22, height: 22, radius: 11, fill: ink.paper } as const;
  const sign = look ? [disc, ...symbol(look.shape, 16, 16, 12, look.fill)] : [];
  return onPanel({ height: BAND_HEIGHT, marks: [...sign, ...words.marks] }, RESULT_WIDTH, {
    fill: look?.fill ?? ink.muted,
    radius: 5,
  });
}

function nextLeakCheck({ snapshot: { fgas }, decommissioned }: CertificateSource['certificate']): string {
  if (fgas.nextLeakCheckOn) return formatDate(fgas.nextLeakCheckOn);
  if (decommissioned) return 'Out of service';
  if (fgas.tonnesCo2e === null) return 'Not worked out';
  return fgas.leakCheckMonths === null ? formatInterval(null) : 'See last check';
}

function glanceBand({ certificate }: CertificateSource): Piece {
  const { result, visitDate, nextServiceDate, decommissioned } = certificate;
  const dates = [
    ['Visit date', visitDate ? formatDate(visitDate) : 'Not recorded'],
    ['Next service', decommissioned ? 'Out of service' : nextServiceDate ? formatDate(nextServiceDate) : 'Not set'],
    ['Next leak check', nextLeakCheck(certificate)],
  ] as const;
  const cells = dates.map(([label, value], n) =>
    inset(cell(label, value, DATE_WIDTH - 14), RESULT_WIDTH + n * DATE_WIDTH + 14),
  );
  return onPanel(overlay([resultCell(result), ...cells]), WIDTH, { fill: ink.panel, radius: 5 });
}

/** What a customer or an auditor must not have to turn the page for. */
function notices({ certificate }: CertificateSource): Piece[] {
  const { corrects, snapshot, leakCheck, decommissioned } = certificate;
  const { recheckOn, leakCheckMonths, nextLeakCheckOn } = snapshot.fgas;
  const unchecked = leakCheckMonths !== null && leakCheck.result === null && !decommissioned;
  return [
    snapshot.templateVersion > TEMPLATE_VERSION &&
      'This copy may be incomplete: it was printed by an older version of the app than the one that recorded it.',
    corrects && `This certificate corrects and replaces ${corrects.number}.`,
    decommissioned && 'This system was decommissioned and taken out of service.',
    ...failedTests(certificate).map((test) => `The ${test} test failed.`),
    unchecked &&
      (nextLeakCheckOn
        ? 'No start-up leak check is recorded on this certificate.'
        : 'No leak check is recorded for this visit, so any date set by the last check still stands.'),
    leakCheck.result === 'leakFound' &&
      !leakCheck.repaired &&
      'A refrigerant leak was found and has not been repaired.',
    recheckOn && `A leak was repaired. The repair must be rechecked by ${formatDate(recheckOn)}.`,
  ].flatMap((text) => {
    if (!text) return [];
    const words = inset(paragraph(text, { ...type.strong, colour: ink.warn }, WIDTH - 24), 12, 4);
    return stack([gap(4), onPanel(words, WIDTH, { fill: ink.warnFill, radius: 4 })]);
  });
}

function parties({ certificate: { customer, site } }: CertificateSource): Piece[] {
  const party = (label: string, [first = 'Not recorded', ...rest]: string[]): Piece[] => [
    ...textLines(label, type.label, HALF),
    ...textLines(first, type.name, HALF),
    ...rest.flatMap((line) => textLines(line, type.body, HALF)),
  ];
  const given = (lines: string[]): string[] => lines.filter((line) => line.trim());
  const [street = 'Not recorded', ...town] = given(site.address.split('\n'));
  return across(
    [
      party('Customer', [customer.name.trim() || 'Not recorded', ...given([customer.email, customer.phone])]),
      shifted(
        party('Site', [street, ...town, site.region === 'NI' ? 'Northern Ireland' : 'Great Britain']),
        HALF + GUTTER,
      ),
    ],
    gap(0),
    0,
  );
}

/** What page one answers at a glance. */
export function cover(source: CertificateSource): Block[] {
  return [{ rows: [titleRow(source), gap(10), glanceBand(source), ...notices(source)] }, { rows: parties(source) }];
}
