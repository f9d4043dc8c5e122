import type { ReactNode } from 'react';
import { formatDay } from '../../core/format';
import type { Ride } from '../../core/rides/ride';
import { israelDate } from '../../core/time';
import type { PagedReading } from '../../state/api/read';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import type { BlankProps } from '../Blank';
import { List } from '../List';
import { PanelSlice, SectionTitle } from '../Panel';
import { groupedBy, inSections, rowType } from '../sections';
import { RideRow } from './RideRow';

interface Props {
  reading: PagedReading<Ride>;
  empty: BlankProps;
  badgeOf?(ride: Ride): string | undefined;
}

/** Rides, grouped by the day on which they leave. */
export function RideList({ reading, empty, badgeOf }: Props): ReactNode {
  const t = useT();
  const now = useNow();
  const rows =
    reading.data &&
    inSections(groupedBy(reading.data, ({ departAt }) => formatDay(t, israelDate(departAt), now)));
  return (
    <List
      joined
      reading={{ ...reading, data: rows }}
      getItemType={rowType}
      row={(row) =>
        'title' in row ? (
          <SectionTitle inList>{row.title}</SectionTitle>
        ) : (
          <PanelSlice first={row.first} last={row.last}>
            <RideRow ride={row.item} badge={badgeOf?.(row.item)} />
          </PanelSlice>
        )
      }
      empty={empty}
    />
  );
}
