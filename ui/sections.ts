/** Lays titled groups out as the rows of one list: each title, then its items as slices of a panel. */
export type SectionRow<T> =
  | { id: string; title: string; item?: undefined }
  | { id: string; item: T; first: boolean; last: boolean };

export const inSections = <T extends { id: string }>(
  groups: [title: string, items: T[]][],
): SectionRow<T>[] =>
  groups.flatMap(([title, items]) => [
    ...(items.length > 0 ? [{ id: title, title }] : []),
    ...items.map((item, index) => ({
      id: item.id,
      item,
      first: index === 0,
      last: index === items.length - 1,
    })),
  ]);

/** Groups items under the titles that they give, in the order in which the titles first come. */
export function groupedBy<T>(items: T[], titleOf: (item: T) => string): [string, T[]][] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const title = titleOf(item);
    groups.set(title, [...(groups.get(title) ?? []), item]);
  }
  return [...groups];
}

export const rowType = (row: SectionRow<unknown>): string => ('title' in row ? 'title' : 'item');
