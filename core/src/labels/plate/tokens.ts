import { gasAt } from './gases';
import { isAboutGas, isRole, joinTerms, type Role } from './labels';
import { quantityAt, toKg, unitAt, type Mass, type MassUnit } from './quantities';
import { mendWords, termAt, type Term } from './vocabulary';

interface Placed {
  line: number;
  text: string;
  /** What stands between it and the token before. */
  gap: string;
}

export interface Label extends Placed {
  kind: 'label';
  term: Term;
  role: Role | null;
  units: MassUnit[];
}

export interface Value extends Placed {
  kind: 'code' | 'number' | 'word' | 'date' | 'gas' | 'mass' | 'tonnes' | 'rating' | 'smudge';
  mass?: Mass;
}

export type Token = Label | Value;

const SYMBOLS: readonly (readonly [RegExp, Term])[] = [
  // The statutory F-gas label numbers its boxes: 1 from the factory, 2 added on site, and their sum.
  [/\(?1\)? ?\+ ?\(?2\)?(?![\d.,])/y, 'total'],
  [/\(1\)|1(?= ?=)/y, 'factory'],
  [/\(2\)|2(?= ?=)/y, 'additional'],
  [/[([][AVWtmlL][)\]]/y, 'other'],
];
const YEAR = String.raw`(?:19[89]|2[0O][0-4O])[\dO]`;
const MONTH = String.raw`(?:[0O]?[1-9]|1[0-2O])`;
const DATE = new RegExp(
  String.raw`(?:${YEAR} ?[./-] ?${MONTH}(?:[./-]\d\d?)?|(?:\d\d?[./-])?${MONTH} ?[./-] ?${YEAR}|\d\d[./]\d\d[./]\d\d)(?![\w-])`,
  'y',
);
const NUMBER = /\d+(?:[.,]\d+)?(?=$|[^\w./#?-]|\.(?!\w)|\/(?:[\d.,]+(?:$|[ /)])| |$))/y;
const TOKEN_START = /[a-z\d]|(?<=^| )\.(?=\d+ ?k)/iy;
const FRACTION = /\d+\/\d+(?= |$)/y;
const SIZE = /\d{3,4}A(?= |$)/y;
const POSTCODE = /[A-Z]{1,2}\d\d? \d[A-Z]{2}\b/y;
const SHORT_SERIAL = /\d{4}[A-Z]/y;
const WORD = /[a-z]+(?=$|[^\w./(-]|\((?!\d\d\))|[./-](?![\w./-]*\d))/iy;
const CODE = /[^\s:;,=()<>[\]*"]+(?:\([A-Z\d-]{1,4}\)[A-Z\d/-]*)*/y;

/** Each `read…` method takes what it knows from the current place and says whether it did. */
class LineReader {
  private readonly tokens: Token[] = [];
  private at = 0;
  private gap = '';
  /** The label being read: no value has followed it yet. */
  private open: Label | null = null;
  /** Units that stood before their figures: "(kg/oz) 1.1/38.8". */
  private units: MassUnit[] = [];

  constructor(
    private readonly text: string,
    private readonly line: number,
    private readonly underGasLabel: boolean,
  ) {}

  read(): Token[] {
    while (this.at < this.text.length) {
      const character = this.text.charAt(this.at);
      const taken =
        this.readSymbol() ||
        (this.ahead(TOKEN_START) && (this.readGas() || this.readFigures() || this.readLabel() || this.readPlain()));
      this.gap = taken ? '' : this.gap + character;
      if (!taken) this.at++;
    }
    return this.tokens;
  }

  private ahead(pattern: RegExp): string {
    pattern.lastIndex = this.at;
    return pattern.exec(this.text)?.[0] ?? '';
  }

  private get expectsCode(): boolean {
    return this.open?.term === 'serial' || this.open?.term === 'model';
  }

  private addValue(kind: Value['kind'], text: string, end = this.at + text.length, mass?: Mass): boolean {
    if (!text) return false;
    this.tokens.push({ kind, text, line: this.line, gap: this.gap, mass });
    if (kind !== 'word') this.open = null;
    this.at = end;
    return true;
  }

  private addLabel(term: Term, end: number): boolean {
    const { open, line, gap } = this;
    const together = open && !gap.includes('  ') ? joinTerms(open.term, term) : null;
    const role = isRole(term) ? term : null;
    if (open && together) {
      open.term = together;
      open.role ??= role;
    } else {
      this.open = { kind: 'label', term, role, units: [], line, gap, text: this.text.slice(this.at, end) };
      this.tokens.push(this.open);
    }
    this.units = [...(this.open?.units ?? [])];
    this.at = end;
    return true;
  }

  private readSymbol(): boolean {
    const [pattern, term] = SYMBOLS.find(([each]) => this.ahead(each)) ?? [];
    if (!pattern || !term) return false;
    const end = this.at + this.ahead(pattern).length;
    if (!this.open || term === 'total') return this.addLabel(term, end);
    this.at = end;
    return true;
  }

  private readGas(): boolean {
    if (this.open?.term === 'serial') return false;
    const labelled = this.open ? isAboutGas(this.open.term) : this.underGasLabel && this.at === 0;
    const gas = gasAt(this.text, this.at, labelled);
    return gas !== null && this.addValue('gas', gas.name, gas.end);
  }

  private readFigures(): boolean {
    const before = this.tokens.at(-1);
    // The "75/6 A" of "VWL 75/6 A" is a size, not amps.
    if (before?.kind === 'word' && /^[A-Z]{3}$/.test(before.text) && this.addValue('code', this.ahead(FRACTION)))
      return true;
    // So is the "300A" that ends a name: "Type LD 300A".
    const inName = before?.kind === 'word' && (this.open?.term === 'model' || this.open?.term === 'type');
    if (inName && this.addValue('code', this.ahead(SIZE))) return true;
    const quantity = this.open?.term === 'serial' && this.ahead(SHORT_SERIAL) ? null : quantityAt(this.text, this.at);
    if (!quantity) return false;
    const text = quantity.kind === 'tonnes' ? quantity.figure : this.text.slice(this.at, quantity.end);
    return this.addValue(quantity.kind, text, quantity.end, quantity.kind === 'mass' ? quantity : undefined);
  }

  private readLabel(): boolean {
    const known = termAt(this.text, this.at);
    const unit = this.expectsCode ? null : unitAt(this.text, this.at);
    if (unit && (!known || known.end <= unit.end)) {
      if (!unit.unit) return this.addLabel('additional', unit.end);
      this.units.push(unit.unit);
      this.tokens.findLast((token) => token.kind === 'label')?.units.push(unit.unit);
      this.at = unit.end;
      return true;
    }
    // After its label, "SN20481177" is the serial itself.
    const startsCode = known && this.expectsCode && known.end - this.at < 3 && /\d/.test(this.text.charAt(known.end));
    return known !== null && !startsCode && this.addLabel(known.term, known.end);
  }

  private readPlain(): boolean {
    if (this.addValue('date', this.ahead(DATE))) return true;
    if (!this.expectsCode && this.addValue('word', this.ahead(POSTCODE))) return true;
    const figure = this.ahead(NUMBER);
    const unit = figure && this.units.shift();
    if (unit) return this.addValue('mass', figure, undefined, { kg: toKg(figure, unit), unit, figure });
    if (!this.ahead(FRACTION) && this.addValue('number', figure)) return true;
    if (this.addValue('word', this.ahead(WORD))) return true;
    const code = this.ahead(CODE).replace(/[._|'~-]{1,9}$/, '');
    return this.addValue(/^[a-z\d./()+-]+$/i.test(code) ? 'code' : 'smudge', code);
  }
}

/** The labels and values of a plate, in reading order. */
export function tokenise(lines: readonly string[]): Token[] {
  const tokens: Token[] = [];
  for (const [index, text] of lines.entries()) {
    const last = tokens.at(-1);
    tokens.push(...new LineReader(mendWords(text), index, last?.kind === 'label' && last.term === 'gas').read());
  }
  return tokens;
}
