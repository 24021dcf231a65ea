import { distance } from 'fastest-levenshtein';
import { countDigits, skeleton } from './lookalikes';

/** What plates call things, in English, German, French, Spanish, Italian, Dutch, Portuguese, Polish, Czech, Turkish and Swedish. */
const PHRASES = {
  model: `model, model no, model name, model number, model nr, model code, model type, unit model, product model, mod, mod no,
    mdl, m/n, modele, modell, modelo, modello, modelnummer, modellnummer, modellname, modellbezeichnung, modeli, model adi`,
  type: `type, typ, tipo, tip, type no, unit type, product, product name, designation, bezeichnung, typenbezeichnung,
    geratetyp, appliance`,
  serial: `serial, serial no, serial number, serial nr, serial num, serial n, serial code, ser no, ser nr, ser n, ser, s/n, s/no,
    s/nr, sin, sr no, mfg no, mfg number, mfg nr, mfr no, mfg serial, manufacturing no, manufacturing number, manufacture no,
    production no, production number, fabr nr, fabr no, fab nr, fabrik nr, fabrikationsnummer, fabriknummer, herstell nr,
    herstellnummer, herstellungsnummer, fertigungsnummer, seriennummer, serien nr, serial nummer, serienummer, serie nr, serie no,
    no de serie, n de serie, no serie, n serie, nr serie, num de serie, numero de serie, numero serie, numero di serie,
    n di serie, no di serie, seriale, matricola, matr, matricule, nr seryjny, numer seryjny, nr fabryczny, vyrobni cislo,
    seriove cislo, seri no, seri numarasi, sarjanumero, tillv nr`,
  number: 'no, nr, number',
  otherCode: `service ref, service reference, service code, service model, service no, part no, part number, part nr, p/n, p/no,
    pn, art no, art nr, article, article no, artikel, artikelnummer, item, item no, order, order no, bestell nr, code, cod, codice,
    codigo, product code, product no, product number, material no, ref, reference, drawing, dwg, ean, gtin, lot, batch, mac, ssid,
    password, key, tel, telephone, phone, call, fax, reg no, registration, certificate, cert no, approval, patent, asset, job, rev,
    version, standard, iec, bs en, en, notified body, po box, gc no, mcs`,
  date: `date, mfg date, mfd, year, year of, manufacture, manufactured, manufacturing date, production date, prod date, datum, baujahr, herstelldatum,
    annee, anno, ano, fecha, data, bouwjaar, rok produkcji`,
  gas: `refrigerant, refrig, refri, refr, ref type, refrigerante, refrigerants, kaltemittel, kaeltemittel, fluide, frigorigene,
    fluido, fluid, gas, gaz, freon, koelmiddel, koudemiddel, czynnik, chladivo, sogutucu, koldmedium, kuldemedium, kolemiddel`,
  factory: `factory, factory charge, factory charged, precharge, precharged, standard charge, initial charge, base charge, basic charge,
    original charge, shipped, werksfullung, werkseitig, vorfullung, usine, fabrica, fabbrica, precarica, precarga, fabrieksvulling`,
  charge: `charge, charged, charging, chg, ref charge, ref amount, ref qty, amount, quantity, qty, filling, fill, fullmenge,
    fuellmenge, fullung, fullgewicht, menge, kaltemittelmenge, kaltemittelfullmenge, kaltemittelfullung, quantite, carga, cantidad,
    carica, quantita, quantidade, vulling, hoeveelheid, inhoud, ilosc, napelnienie, napln, miktari, sarj, fyllnadsmangd, mangd`,
  additional: `additional, additionally, added, add, extra, field, on site, site, top up, max, maximum, min, minimum, limit,
    zusatzlich, zusatzliche, nachfullmenge, supplementaire, additionnelle, complementaire, adicional, aggiuntiva, bijvulling`,
  total: 'total, totale, gesamt, gesamtfullmenge, totaal',
  circuit: 'circuit, circuit a, circuit b, circuits, circuito, ckt, kreis, kreislauf',
  weight: `weight, net weight, net, gross, gross weight, wt, n/w, g/w, mass, net mass, unit weight, operating weight, shipping weight,
    gewicht, nettogewicht, netto, masse, poids, peso, massa, masa, waga, hmotnost, agirlik, vikt, lift`,
  component: `compressor, comp, compresseur, compresor, compressore, verdichter, kompressor, motor, fan motor, oil, lubricant, huile,
    aceite, olio, fuse, breaker, controller, remote, panel, water, brine, glycol, nitrogen, climate, protection`,
  gwp: 'gwp, prg, prp, pca, global warming potential',
  co2: `co2, co2e, co2eq, co2 equivalent, co2 equiv, co2 aquivalent, tco2, tco2e, tco2eq, teq co2, eq co2, equivalent co2, tonnes,
    tonnes co2, tonnes of co2`,
  indoor: `indoor, indoor unit, idu, i/u, hydro unit, hydrobox, hydro box, innengerat, inneneinheit, unite interieure,
    unidad interior, unita interna, binnenunit, unidade interior, jednostka wewnetrzna, ic unite`,
  outdoor: `outdoor, outdoor unit, odu, o/u, condensing unit, aussengerat, ausseneinheit, unite exterieure, unidad exterior,
    unita esterna, buitenunit, unidade exterior, jednostka zewnetrzna, dis unite`,
  partner:
    'combination, combined, connectable, compatible, matching, matched, use with, used with, applicable, paired, set, system',
  other: `power, supply, voltage, volts, frequency, phase, current, input, capacity, cooling, heating, pressure, ps, sound, noise,
    dimensions, class, made in, rated, eer, cop, seer, scop, kw, bar, mpa, db, dba, hz, mm, btu, indoor temp, outdoor temp,
    indoor fan, outdoor fan, indoor air, outdoor air, indoor side, outdoor side, spannung, tension, tensione, alimentation,
    alimentazione, puissance, potenza, potencia, leistung, pression, presion, pressione, druck`,
} as const;

export type Term = keyof typeof PHRASES;

const TERMS = new Map(
  (Object.keys(PHRASES) as Term[]).flatMap((term) =>
    PHRASES[term].split(',').map((phrase) => [skeleton(phrase), { term, digits: countDigits(phrase) }] as const),
  ),
);
const LONGEST_PHRASE = 32;

/** Labels that still count with their value run on: "MODELRXM35R". */
const RUN_ON = new Set(
  'model modelno modelname modelnumber serial serialno serialnumber serno mfgno s/n s/no serialnr serviceref refrigerant refrigerante kaltemittel fluid factorycharged type unittype unitmodel indoor outdoor indoorunit outdoorunit gwp tco2eq'
    .split(' ')
    .map(skeleton),
);

/** The longest known phrase that starts at `start`, whatever its spacing, dots and look-alike characters. */
export function termAt(line: string, start: number, runOnLabels = 3): { term: Term; end: number } | null {
  let found = null;
  let key = '';
  for (let end = start + 1; end <= Math.min(line.length, start + LONGEST_PHRASE); end++) {
    const character = line.charAt(end - 1);
    if (/[ ./_-]/.test(character) && end > start + 1) continue;
    const letter = skeleton(character);
    if (!letter) break;
    key += letter;
    const known = TERMS.get(key);
    if (!known) continue;
    const written = line.slice(start, end);
    if (countDigits(written) - known.digits > key.length / 2 || written.includes('  ')) continue;
    const rest = line.slice(end);
    const runsOn = RUN_ON.has(key) && /[a-z]$/i.test(written) && (key.length > 3 ? /^[a-z/-]*\d/i : /^\d/).test(rest);
    // "SER-24X" and "MAC-567IF" are codes that begin like a label.
    const endsWord = !/^[a-z0-9]/i.test(rest) && !(key.length <= 3 && /^-[a-z]*\d/i.test(rest));
    const isLong = key.length >= 4 && known.term !== 'model' && known.term !== 'serial' && /[a-z]$/i.test(written);
    const meetsNext =
      !endsWord && isLong && (/^\d/.test(rest) || (runOnLabels > 0 && termAt(line, end, runOnLabels - 1)));
    if (endsWord || runsOn || meetsNext) found = { term: known.term, end };
  }
  return found;
}

const KEY_WORDS =
  'MODEL SERIAL NUMBER REFRIGERANT CHARGE WEIGHT FACTORY ADDITIONAL OUTDOOR INDOOR COMPRESSOR SERVICE KALTEMITTEL'
    .split(' ')
    .map((word) => ({ word, key: skeleton(word) }));
const REAL_WORDS = new Set('MODE MODES MODEM HEIGHT FREIGHT CHANGE CHARGER FACTOR DOOR'.split(' ').map(skeleton));

const GLUED =
  /(?<=[a-z\d])(?:refri|(?<!dis|re)charge|serial|ser\.no|mfg\.|weight|rated|volt|model|outdoor|indoor|factory|madein|manufactur)/gi;

/** Restores key words that lost the space before them, lost or gained a letter, or start outside the picture. */
export function mendWords(line: string): string {
  return line.replace(GLUED, ' $&').replace(/[a-z0-9]{4,}/gi, (written, at: number) => {
    const key = skeleton(written.replace(/rn/g, 'm'));
    if (countDigits(written) > 1 || /\d$/.test(written) || TERMS.has(skeleton(written)) || REAL_WORDS.has(key))
      return written;
    const near = KEY_WORDS.find(
      (known) => distance(known.key, key) <= (known.key.length > 9 ? 2 : 1) || (at === 0 && known.key.endsWith(key)),
    );
    return near && !key.startsWith(`${near.key}R`) ? near.word : written;
  });
}
