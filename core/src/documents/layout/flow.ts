import { gap, moved, stack, type Page, type Piece } from './marks';

/** Rows under a head. A page ends only between rows, and the head is repeated above the rest. */
export interface Block {
  head?: Piece;
  /** The head on later pages, when it differs. */
  headAgain?: Piece;
  rows: Piece[];
  startsPage?: boolean;
  /** It carries on from the block before, so at the top of a page it has `headAgain`. */
  follows?: boolean;
  gapAfter?: number;
}

export interface Area {
  x: number;
  firstTop: number;
  top: number;
  bottom: number;
}

const BLOCK_GAP = 9;
/** A block this short moves whole to the next page sooner than being divided. */
const KEEP_WHOLE = 130;
const SHORT_ROW = 40;

export const wholeBlock = ({ head, rows }: Block): Piece => stack(head ? [head, ...rows] : rows);

/** The blocks as one, which no page divides, unless they are taller than `limit`. */
export function together(blocks: readonly Block[], limit: number): Block[] {
  const spaced = blocks.flatMap((block) => [wholeBlock(block), gap(block.gapAfter ?? BLOCK_GAP)]);
  const whole = stack(spaced.slice(0, -1));
  return whole.height <= limit ? [{ rows: [whole] }] : [...blocks];
}

export function paginate(blocks: readonly Block[], area: Area): Page[] {
  let page: Page = [];
  const pages = [page];
  let y = area.firstTop;

  const turn = (): void => {
    page = [];
    pages.push(page);
    y = area.top;
  };
  const place = (piece: Piece | undefined): void => {
    if (!piece) return;
    page.push(...moved(piece.marks, area.x, y));
    y += piece.height;
  };

  for (const { head, headAgain = head, rows, startsPage, follows, gapAfter = BLOCK_GAP } of blocks) {
    if (rows.length === 0) continue;
    const headHeight = head?.height ?? 0;
    const whole = rows.reduce((sum, row) => sum + row.height, headHeight);
    const needed = whole <= KEEP_WHOLE ? whole : headHeight + (rows[0]?.height ?? 0);
    const turns = y > area.top && (startsPage || y + needed > area.bottom);
    if (turns) turn();
    place(turns && follows ? headAgain : head);
    for (const [n, row] of rows.entries()) {
      // A short last row takes the one before it along, so that it does not stand alone on a page.
      const last = n > 1 && n === rows.length - 2 ? (rows[n + 1]?.height ?? 0) : 0;
      if (y + row.height + (last < SHORT_ROW ? last : 0) > area.bottom) {
        if (row.marks.length === 0) continue;
        turn();
        place(headAgain);
      }
      place(row);
    }
    y += gapAfter;
  }
  return pages;
}
