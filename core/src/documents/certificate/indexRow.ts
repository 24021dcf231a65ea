import { ukDate } from '../../dates/ukTime';
import { shortFingerprint } from '../../certificates/fingerprint';
import { STATE_LABELS, stateOf } from '../../certificates/state';
import type { GasLine } from '../../certificates/records';
import { formatTonnes } from '../../certificates/fgas/format';
import { wordingOf } from '../../certificates/wording/frozen';
import { serialText } from '../../customers/naming';
import { numberOf, type CertificateSource } from './source';

export type IndexRow = Record<string, string | number | null>;

/** A certificate's line in an export's CSV index, by column name. */
export function indexRow(source: CertificateSource, files: readonly string[], missing: readonly string[]): IndexRow {
  const { certificate, issue, supersededBy } = source;
  const { equipment, snapshot } = certificate;
  const { summary, result } = wordingOf(certificate);
  const { totalChargeGrams, tonnesCo2e, nextLeakCheckOn } = snapshot.fgas;
  const moved = (direction: GasLine['direction']): number =>
    certificate.gasLines.reduce((sum, line) => sum + (line.direction === direction ? (line.grams ?? 0) : 0), 0) / 1000;
  return {
    Number: numberOf(source),
    Status: supersededBy ? `Superseded by ${supersededBy}` : STATE_LABELS[stateOf(certificate.status, issue?.number)],
    Type: summary.type,
    'Visit date': certificate.visitDate,
    Issued: issue && ukDate(issue.issuedAt),
    Customer: certificate.customer.name,
    Site: certificate.site.address,
    Manufacturer: equipment.manufacturer,
    Model: equipment.model,
    'Serial number': serialText(equipment),
    Refrigerant: equipment.refrigerant,
    'Total charge (kg)': totalChargeGrams === null ? null : totalChargeGrams / 1000,
    'CO2e (t)': tonnesCo2e === null ? null : Number(formatTonnes(tonnesCo2e)),
    'Gas added (kg)': moved('added'),
    'Gas recovered (kg)': moved('recovered'),
    Result: result.kind && result.value,
    'Next service': certificate.nextServiceDate,
    'Next leak check': nextLeakCheckOn,
    Engineer: (snapshot.workedBy ?? snapshot.engineer).displayName,
    Fingerprint: shortFingerprint(certificate),
    Files: files.join('; '),
    'Missing pictures': missing.join('; '),
    'Asset reference': equipment.assetRef,
    'Corrected by': certificate.corrects && snapshot.engineer.displayName,
  };
}
