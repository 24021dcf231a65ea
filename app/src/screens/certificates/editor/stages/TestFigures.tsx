import type { WordedBlock, WordedSection } from '@hvac/core/certificates/wording/schema';
import type { ReactElement } from 'react';
import { Facts, type Fact } from '../../../../components/Facts';
import { Inset } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';

/** A phone is too narrow for a table, so each of its rows becomes a list. */
function listsOf(block: WordedBlock): { title?: string; facts: Fact[] }[] {
  if (block.type === 'rows')
    return [{ title: block.title, facts: block.rows.map(({ label, value }) => [label, value]) }];
  if (block.type !== 'table') return [];
  return block.rows.map(([title, ...cells]) => ({
    title,
    facts: cells.map((cell, n) => [block.columns[n + 1] ?? '', cell]),
  }));
}

/** A test's figures as they print. */
export function TestFigures({ sections }: { sections: readonly WordedSection[] }): ReactElement {
  const lists = sections.flatMap(({ blocks }) => blocks.flatMap(listsOf));
  return (
    <>
      {lists.map(({ title, facts }, index) => (
        <Inset key={index} gap="sm">
          {title ? <Text variant="strong">{title}</Text> : null}
          <Facts facts={facts} />
        </Inset>
      ))}
    </>
  );
}
