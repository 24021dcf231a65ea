import { formatKg } from './format';
import { findRefrigerant } from './refrigerants';
import { RULES } from './rules';
import { equipmentStatus, totalChargeGrams } from './status';
import { repairedLeak, type FgasVisit } from './summary';

export interface FgasWarning {
  code: 'virginGas' | 'hcfcAdded' | 'singleSplit' | 'detection' | 'leakUnrepaired' | 'recheckNi' | 'chargeDiffers';
  message: string;
}

/** Advice for the engineer. None of it blocks a certificate. */
export function fgasWarnings(visit: FgasVisit): FgasWarning[] {
  const { equipment, leakCheck } = visit;
  const { region } = visit.site;
  const { virginGasBan, singleSplitBan } = RULES;
  const { gwp, tonnesCo2e, detectionCompulsory } = equipmentStatus(equipment, region);
  const charge = totalChargeGrams(equipment);
  const isHcfc = findRefrigerant(equipment.refrigerant)?.family === 'HCFC';
  const isNew = visit.type === 'commissioning';
  const added = visit.gasLines.filter((line) => line.direction === 'added' && line.grams !== 0);
  const installed = added.reduce((sum, line) => sum + (line.reason === 'installation' ? (line.grams ?? 0) : 0), 0);
  const additional = equipment.additionalChargeGrams ?? 0;
  const banFrom = virginGasBan.fromTonnes[region];

  const warnings: FgasWarning[] = [];
  const warn = (code: FgasWarning['code'], message: string): void => void warnings.push({ code, message });

  if ((gwp ?? 0) >= virginGasBan.fromGwp && (tonnesCo2e ?? 0) >= banFrom && added.some((l) => l.origin === 'virgin')) {
    const where = banFrom > 0 ? `a system of ${banFrom} t CO₂e or more` : 'any system in Northern Ireland';
    warn(
      'virginGas',
      `Virgin gas with a GWP of ${virginGasBan.fromGwp} or more may not be used to service ${where}. Use reclaimed or recycled gas.`,
    );
  }
  if (isHcfc && added.length > 0) warn('hcfcAdded', 'R22 may not be used to top up a system, even if it is reclaimed.');
  const singleSplit = equipment.indoorUnits.length <= 1 && equipment.modules.length === 0 && !equipment.hermetic;
  const small = charge !== null && charge < singleSplitBan.belowKg * 1000;
  if (isNew && singleSplit && small && (gwp ?? 0) >= singleSplitBan.fromGwp) {
    warn(
      'singleSplit',
      `Since 2025 a new single split under ${singleSplitBan.belowKg} kg with a GWP of ${singleSplitBan.fromGwp} or more may not be placed on the market.`,
    );
  }
  if (detectionCompulsory && !equipment.leakDetection) {
    warn('detection', 'A system of this size must have fixed leak detection.');
  }
  if (leakCheck.result === 'leakFound' && !repairedLeak(visit) && !visit.decommissioned) {
    warn('leakUnrepaired', 'A leak must be repaired without undue delay, then rechecked within one month.');
  }
  if (region === 'NI' && repairedLeak(visit) && !visit.decommissioned) {
    warn('recheckNi', 'In Northern Ireland the recheck must follow at least 24 hours of running.');
  }
  if (isNew && installed > 0 && installed !== additional) {
    warn(
      'chargeDiffers',
      `${formatKg(installed)} was added at installation, but the additional charge is ${formatKg(additional)}. The total charge uses the additional charge.`,
    );
  }
  return warnings;
}
