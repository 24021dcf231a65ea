import { monthsAfter } from '../dates/dates';
import type { Id } from '../records/common';
import type { Component } from '../customers/records';
import { withAuditEntry } from './audit';
import { blankCertificate, blankElectrical, DEFAULT_SERVICE_MONTHS } from './blank';
import { idFrom } from './fingerprint';
import { asDraft, requireStatus } from './transitions';
import type { Actor, Certificate, CertificateType } from './records';

/** The same on every device, so that two corrections of one certificate are one record. */
export const correctionId = (originalId: Id): Id => idFrom(['correction', originalId]);

/** A new draft that will supersede an issued certificate. Lines keep their ids, so gas and parts count once. */
export function correction(issued: Certificate, corrects: { id: Id; number: string }, actor: Actor): Certificate {
  requireStatus(issued, 'issued', 'corrected');
  return asCorrection({ ...asDraft(issued), engineerId: actor.memberId }, corrects, actor);
}

/** Makes a draft the correction of an issued certificate. Its signers have not seen that, so they sign again. */
export function asCorrection(source: Certificate, corrects: { id: Id; number: string }, actor: Actor): Certificate {
  const draft: Certificate = {
    ...source,
    corrects,
    conflictOf: null,
    engineerSignature: null,
    customerSignature: null,
    audit: [],
  };
  return withAuditEntry(draft, 'created', actor, `To correct ${corrects.number}`);
}

function atSameSite(source: Certificate, type: CertificateType, actor: Actor, origin: string): Certificate {
  const { customerId, siteId, customer, site, equipment } = source;
  const draft = blankCertificate(type, actor, origin);
  const serviceMonths = source.serviceMonths ?? DEFAULT_SERVICE_MONTHS;
  return {
    ...draft,
    customerId,
    siteId,
    customer,
    site,
    copiedIn: source.copiedIn ?? { customer, site, equipment },
    serviceMonths,
    nextServiceDate: draft.visitDate && monthsAfter(draft.visitDate, serviceMonths),
    electrical: blankElectrical(source.electrical.phases),
  };
}

/** Today's service of the same unit. It carries no readings, gas, parts, answers, photos or signatures. */
export function duplicateAsService(
  source: Certificate,
  type: Exclude<CertificateType, 'commissioning'>,
  actor: Actor,
): Certificate {
  const draft = atSameSite(source, type, actor, 'From an earlier certificate for this unit');
  return { ...draft, unitId: source.unitId, equipment: source.equipment };
}

/** The next system on the site, dated today: its make-up and settings, but no rooms, readings or signatures. */
export function anotherSystem(source: Certificate, actor: Actor, newId: () => Id): Certificate {
  const draft = atSameSite(source, source.type, actor, 'From another system on this site');
  const { equipment, pipework, vacuum, nextServiceDate, serviceMonths, instruments } = source;
  const unnumbered = <Row extends Component>(row: Row): Row => ({ ...row, id: newId(), serial: '', location: '' });
  const unplaced = { tag: '', floor: '', address: '', boxId: null, port: '' };
  const sameDay = source.visitDate === draft.visitDate && !source.decommissioned;
  return {
    ...draft,
    ...(sameDay && { nextServiceDate, serviceMonths }),
    instruments,
    job: source.job,
    equipment: {
      ...equipment,
      serial: '',
      plateUnreadable: false,
      assetRef: '',
      location: '',
      additionalChargeGrams: null,
      modules: equipment.modules.map(unnumbered),
      indoorUnits: equipment.indoorUnits.map((head) => ({ ...unnumbered(head), ...unplaced })),
      branchBoxes: equipment.branchBoxes.map(unnumbered),
      areaServed: '',
      installedOn: null,
    },
    pipework: {
      ...draft.pipework,
      prechargedM: pipework.prechargedM,
      allowanceGrams: pipework.allowanceGrams,
      mounting: pipework.mounting,
      runs: pipework.runs.map((run) => ({ ...run, id: newId(), headId: null, lengthM: null })),
    },
    vacuum: { ...draft.vacuum, unit: vacuum.unit, targetMicrons: vacuum.targetMicrons },
  };
}
