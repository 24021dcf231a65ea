import { levelOf, type Level } from '@hvac/core/stock/levels';
import type { BadgeProps } from '../../components/Badge';
import type { CylinderRow } from '../../data/stock/ledger';

const SHORTFALL: BadgeProps = { label: 'Shortfall', tone: 'danger' };

export function cylinderBadge({ grams, returned, use }: CylinderRow): BadgeProps | undefined {
  if (grams < 0) return SHORTFALL;
  if (returned) return { label: 'Returned', tone: 'neutral' };
  return grams === 0 && use === 'supply' ? { label: 'Empty', tone: 'warning' } : undefined;
}

export function itemBadge(item: Level): BadgeProps | undefined {
  const level = levelOf(item);
  if (level === 'ok') return undefined;
  return level === 'short' ? SHORTFALL : { label: 'Low', tone: 'warning' };
}
