import { distance } from 'fastest-levenshtein';
import { skeleton, twinOf } from './lookalikes';

interface Maker {
  name: string;
  /** Other names and trade marks, where the name alone is not what is printed. */
  printed?: string;
  outdoor?: RegExp;
  indoor?: RegExp;
}

const MAKERS: readonly Maker[] = [
  {
    name: 'Daikin',
    printed: 'Daikin, Altherma',
    outdoor:
      /^(?:[2-5]A?M[XKW][A-Z]{0,2}|A?R(?:X|Z|K|Y|EY|WEY|EM|R|Q)[A-Z]{0,3}|AZ[AQ]S|E[BDR][A-Z]{2}|EPRA|EW[AWY][A-Z]|LR[A-Z]{2})-?\d{1,3}[A-Z]/,
    indoor: /^(?:[FAC]T[XK][A-Z]{0,2}|F[ABCDFHLNUVX][A-Z]{1,3}|E[HTA][BVS][HXZ]B?)\d{2,3}[A-Z]/,
  },
  {
    name: 'Mitsubishi Electric',
    printed: 'Mitsubishi Electric, Ecodan, Mr Slim, City Multi, Zubadan',
    outdoor: /^(?:MU[A-Z]{0,2}|MXZ|SUZ|PU[A-Z]{0,2}|PQ[HR]Y|PXZ|[QC]AHV|QUHZ)-[A-Z]{0,4}\d/,
    indoor: /^(?:MS[A-Z]{0,2}|M[FL]Z|S[ELF]Z|P[CEFKLMS][A-Z]{1,2})-[A-Z]{0,3}\d|^E[HR][PS][TCD]\d/,
  },
  {
    name: 'Mitsubishi Heavy Industries',
    printed: 'Mitsubishi Heavy, MHI',
    outdoor: /^(?:SRC|SCM|DXC|FDC[A-Z]{0,2})\d{2,4}[A-Z]/,
    indoor: /^(?:SR[KFR]|SKM|DXK|FD[TUEKF][A-Z]?)\d{2,3}[A-Z]/,
  },
  {
    name: 'Fujitsu',
    outdoor: /^(?:AO[YHEUT][A-Z]?|AJ[YH]A?|WO[YH][A-Z])-?\d{2,3}[A-Z]/,
    indoor: /^(?:A[SURBG][YHEX][A-Z]?|W[SG]Y[A-Z])-?\d{2,3}[A-Z]/,
  },
  {
    name: 'Toshiba',
    printed: 'Toshiba, Estia',
    outdoor: /^(?:RAS-[A-Z\d]*\d[A-Z\d]*AV|RAV-[A-Z]{2}\d+AT|MMY-M|MCY-M|HW[ST]-P?\d+H)/,
    indoor: /^(?:RAS-[A-Z]?\d\d[A-Z\d]*[KF]V|RAV-[A-Z]{2}\d|MM[UDKCLF]-|HW[ST]-P?\d+XW)/,
  },
  {
    name: 'Panasonic',
    printed: 'Panasonic, Aquarea, Matsushita',
    outdoor: /^(?:CU-\d?[A-Z]{1,3}\d|U-\d{1,3}[A-Z]{2}|WH-[MUW][A-Z]{1,2}\d)/,
    indoor: /^(?:CS-[A-Z]{1,3}\d|S-\d{2,4}[A-Z]{2}|WH-[SA][A-Z]{2}\d)/,
  },
  {
    name: 'LG',
    printed: 'LG, LG Electronics, Therma V, Multi V',
    outdoor: /^(?:ARU[MNB]\d{3}|H[MU]\d{3}|UU\d\dW|UU[A-D]1|MU\d[MR]\d\d|FM\d\dA|S3U[MW]\d)/,
    indoor: /^(?:ARNU\d|HN\d{3}|S3N[MW]\d)/,
  },
  {
    name: 'Samsung',
    outdoor: /^(?:A[CEJM]\d{3}[A-Z]X[A-Z\d]{3}|AR\d\d[A-Z]{7}X(?:EU|$))/,
    indoor: /^(?:A[CEJM]\d{3}[A-Z]N[A-Z\d]{3}|AR\d\d[A-Z]{7}N(?:EU|$))/,
  },
  {
    name: 'Hitachi',
    printed: 'Hitachi, Yutaki',
    outdoor: /^(?:RASM?-\d+(?:\.\d)?[A-Z]{3}|RA[CM]-\d\d[A-Z])/,
    indoor: /^(?:RA[KIDF]|RCIM?|RP[IKC]|RWM)-\d/,
  },
  {
    name: 'Midea',
    outdoor: /^(?:MO[A-Z]{1,2}\d{1,3}U?-\d|M\dO[A-Z\d]{1,2}-\d|MHC-V\d|MDV-V?\d)/,
    indoor: /^MS[A-Z]{3,5}-\d/,
  },
  { name: 'Gree', outdoor: /^(?:GWH.*\/O$|GWHD\(|GUD\d+W|GRS-CQ|GMV-\d)/, indoor: /^GWH.*\/I$/ },
  { name: 'Haier', outdoor: /^(?:[1-5]U\d{2,3}[A-Z]|AU\d{2,3}[A-Z])/, indoor: /^A[SBD]\d{2,3}[A-Z]\d?[A-Z]{2}/ },
  { name: 'Sanyo', outdoor: /^S(?:AP|PW)-C[A-Z]*\d/, indoor: /^S(?:AP|PW)-[KXUT][A-Z]*\d/ },
  { name: 'Carrier', outdoor: /^3[08][A-Z]{2,4}-?\d{2,4}/, indoor: /^4[02][A-Z]{2,4}\d{3}/ },
  { name: 'Vaillant', printed: 'Vaillant, aroTHERM' },
  { name: 'Viessmann', printed: 'Viessmann, Vitocal' },
  { name: 'Worcester Bosch' },
  { name: 'Ideal', printed: 'Ideal Heating, Ideal Boilers' },
  ...`Trane, York, Lennox, Airedale, CIAT, Clivet, Aermec, Climaveneta, McQuay, Rhoss, Galletti, Stulz, Vertiv, Liebert, Denco,
    Swegon, Blue Box, Bosch, Buderus, NIBE, Stiebel Eltron, Grant, Baxi, Dimplex, Kensa, Ariston, Atlantic, Alpha Innotec, Thermia,
    CTC, Ochsner, Warmflow, Firebird, Calorex, Riello, Ferroli, Immergas, Glow-worm, Hisense, TCL, AUX, Chigo, Sharp, Sinclair,
    Kaisai, Airwell, Argo, Olimpia Splendid, De'Longhi, Electrolux, Whirlpool, Vivax, Tosot, Cooper & Hunter, Kaysun,
    Goodman, Rheem, Ruud, Amana, Bryant, American Standard, Danfoss, Copeland, Bitzer, Tecumseh, J&E Hall, Zanotti, Rivacold, Marstair,
    Foster, Williams, Hoshizaki, Rittal, Remeha, De Dietrich, Saunier Duval, Weishaupt, Wolf, Daitsu, Mundoclima, Rotenso,
    Aircalo, Hidros, Thermocold, Uniflair, Emerson, Embraco, Frigoblock, Kelvion, Ebac, Mastertherm, Heliotherm`
    .split(/,\s+/)
    .map((name) => ({ name })),
];

/** Names that are also words or places. They count only at the head of a line, alone or before a company word. */
const EVERYDAY = new Set(
  'York Grant Sharp Carrier AUX Atlantic Goodman Bryant Sinclair Argo CTC Firebird Thermia Foster Williams Wolf Emerson'.split(
    ' ',
  ),
);
const COMPANY_WORD =
  /^(?:$|corp|inc|ltd|limited|co$|sa$|scs|spa|gmbh|uk$|air|aer|engineering|international|by$|group|electr|refriger|heat$|aqua|chiller|inverter|split|united|model|serial|type|global|manufact|climat|transicold|montluel|r$|tm$)/i;
const INSTALLER = /install(?:er|ed by|ation by)|approved|accredited|dealer|partner|specialist|supplied by/i;
const PART_MAKER = /(?:compress|verdichter|motor).*/i;

const NAMES = MAKERS.flatMap(({ name, printed = name }) =>
  printed.split(', ').map((each) => ({ name, printed: each, key: skeleton(each) })),
);
const MITSUBISHI = skeleton('Mitsubishi');

/** Which maker's range a model name belongs to. It tells a model from a serial, and never names the manufacturer by itself. */
export function familyOf(model: string): { maker: string; role: 'indoor' | 'outdoor' } | null {
  const name = model.toUpperCase();
  for (const role of ['outdoor', 'indoor'] as const) {
    const maker = MAKERS.find((each) => each[role]?.test(name));
    if (maker) return { maker: maker.name, role };
  }
  return null;
}

/** Daikin's sizes never start with 0. Its names end in a supply code and then B for Europe, which OCR often reads as 8. */
export function mendModel(model: string): string {
  const sized = model.replace(/(?<=^\d?[A-Z]{2,5})[SZBGI](?=00?[A-Z])/, (letter) => twinOf(letter) ?? letter);
  return familyOf(sized)?.maker === 'Daikin' ? sized.replace(/(?<=[VYW]1)8B?(?=\d?$)/, 'B') : model;
}

function isName(key: string, written: string, everyday: boolean): boolean {
  if (written === key) return true;
  if (everyday || key.length < 6) return false;
  // A logo is often read as a letter, and spaces are lost: "VDAIKIN", "DAIKINEUROPE".
  if ([0, 1, 2].some((at) => written.startsWith(key, at))) return true;
  return key.length > 6 || key === 'DAIKIN' ? distance(key, written) <= (key.length > 12 ? 2 : 1) : false;
}

/** Every maker that the text names, in order. "Mitsubishi" alone is two companies, told apart by the model. */
export function makersNamed(lines: readonly string[], model: string | null): string[] {
  const words = lines
    .filter((line) => !INSTALLER.test(line))
    .map((line) => line.replace(PART_MAKER, '').replace(/Λ/g, 'A'))
    .flatMap((line) =>
      line
        .split(/[^a-z\d|!']+/i)
        .filter(Boolean)
        .map((text, at, all) => ({ text, at, next: all[at + 1] ?? '' })),
    );
  const found = words.flatMap(({ text, at, next }, index) => {
    const runs = [1, 2, 3].map((count) =>
      skeleton(
        words
          .slice(index, index + count)
          .map((word) => word.text)
          .join(''),
      ),
    );
    const exact = NAMES.filter(({ name, printed, key }) => {
      const everyday = EVERYDAY.has(name);
      if (everyday && !(at === 0 && COMPANY_WORD.test(next))) return false;
      if (key.length <= 3) return printed === (at === 0 && !next ? text.toUpperCase() : text);
      return runs.some((run, count) => (count === 0 || key.length > 8 ? isName(key, run, everyday) : run === key));
    });
    if (exact[0]) return [exact[0].name];
    const family = familyOf(model ?? '')?.maker;
    return isName(MITSUBISHI, runs[0] ?? '', false) && family?.startsWith('Mitsubishi') ? [family] : [];
  });
  return [...new Set(found)];
}

/** An installer's or supplier's sticker, which names makers without being their plate. */
export function isTradeSticker(lines: readonly string[]): boolean {
  return lines.some((line) => /install|service|call|dealer|approved|maint|warranty|\btel\b/i.test(line));
}
