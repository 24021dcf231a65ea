import { formatKg, formatTonnes } from '../certificates/fgas/format';
import { findRefrigerant, refrigerantName } from '../certificates/fgas/refrigerants';
import { equipmentStatus, totalChargeGrams } from '../certificates/fgas/status';
import { serialText } from '../customers/naming';
import type { Company } from '../team/records';
import type { Equipment, Region } from '../customers/records';

export interface LabelContent {
  company: string;
  phone: string;
  model: string;
  serial: string;
  /** The F-Gas label's statements, printed together or not at all. */
  gas: string[];
}

function gasStatements(unit: Equipment, region: Region): string[] {
  if (!unit.refrigerant.trim()) return [];
  const { gwp, tonnesCo2e } = equipmentStatus(unit, region);
  const family = findRefrigerant(unit.refrigerant)?.family ?? 'HFC';
  const total = totalChargeGrams(unit);
  const kg = (name: string, grams: number | null): string | false => grams !== null && `${name} ${formatKg(grams)}`;
  return [
    [(family === 'HFC' || family === 'HFO') && 'Contains fluorinated greenhouse gases'],
    [refrigerantName(unit.refrigerant), gwp !== null && `GWP ${gwp}`, unit.hermetic && 'Hermetically sealed'],
    [kg('Factory', unit.factoryChargeGrams), kg('Added', unit.additionalChargeGrams)],
    [kg('Total', total), tonnesCo2e !== null && `${formatTonnes(tonnesCo2e)} t CO2e`],
  ]
    .map((parts) => parts.filter(Boolean).join(', '))
    .filter(Boolean);
}

export function labelContent(unit: Equipment, region: Region, company: Pick<Company, 'name' | 'phone'>): LabelContent {
  const [model, serial] = [unit.model, serialText(unit)];
  return { company: company.name, phone: company.phone, model, serial, gas: gasStatements(unit, region) };
}
