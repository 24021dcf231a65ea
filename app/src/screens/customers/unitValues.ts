import { kgText } from '@hvac/core/certificates/fgas/format';
import { findRefrigerant, refrigerantName } from '@hvac/core/certificates/fgas/refrigerants';
import { tidyRows } from '@hvac/core/customers/details';
import type { Equipment } from '@hvac/core/customers/records';
import { figureOf, gramsOf } from '../stock/figures';

type Figure = 'typedGwp' | 'capacityKw' | 'factoryChargeGrams' | 'additionalChargeGrams';

/** Equipment as its form holds it: figures as typed, charges in kg. */
export type UnitValues = Omit<Equipment, Figure> & Record<Figure, string>;

export function valuesOf(equipment: Equipment): UnitValues {
  const kg = (grams: number | null): string => (grams === null ? '' : kgText(grams));
  return {
    ...equipment,
    typedGwp: String(equipment.typedGwp ?? ''),
    capacityKw: String(equipment.capacityKw ?? ''),
    factoryChargeGrams: kg(equipment.factoryChargeGrams),
    additionalChargeGrams: kg(equipment.additionalChargeGrams),
  };
}

export function equipmentFrom(values: UnitValues): Equipment {
  return {
    ...values,
    refrigerant: refrigerantName(values.refrigerant),
    typedGwp: findRefrigerant(values.refrigerant) ? null : figureOf(values.typedGwp, 'gwp'),
    capacityKw: figureOf(values.capacityKw, 'kw'),
    factoryChargeGrams: gramsOf(values.factoryChargeGrams),
    additionalChargeGrams: gramsOf(values.additionalChargeGrams),
    modules: tidyRows(values.modules),
    indoorUnits: tidyRows(values.indoorUnits),
    branchBoxes: tidyRows(values.branchBoxes, values.indoorUnits),
  };
}
