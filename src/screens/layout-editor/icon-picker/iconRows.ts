import type { IconName } from '@/src/components/Icon';

import type { IconGroup } from './suggestedIcons';

export type IconRow =
  { type: 'heading'; title: string } | { type: 'icons'; names: readonly IconName[] };

/** Returns the names that contain every word of `query`. Those that start with it come first. */
export function searchIconNames(names: readonly IconName[], query: string): IconName[] {
  const words = query
    .toLowerCase()
    .split(/[\s-]+/)
    .filter((word) => word !== '');
  const prefix = words.join('-');
  const matches = names.filter((name) => words.every((word) => name.includes(word)));
  return [
    ...matches.filter((name) => name.startsWith(prefix)),
    ...matches.filter((name) => !name.startsWith(prefix)),
  ];
}

/** Flattens `groups` into list rows: each group's heading, then its icons, `columnCount` a row. */
export function listIconRows(groups: readonly IconGroup[], columnCount: number): IconRow[] {
  const rows: IconRow[] = [];
  for (const { title, names } of groups) {
    rows.push({ type: 'heading', title });
    for (let index = 0; index < names.length; index += columnCount) {
      rows.push({ type: 'icons', names: names.slice(index, index + columnCount) });
    }
  }
  return rows;
}

export function formatIconName(name: IconName): string {
  return name.replaceAll('-', ' ');
}
