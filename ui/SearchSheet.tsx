import { useState, type ReactNode } from 'react';
import { SearchPill } from './SearchPill';
import { Sheet } from './Sheet';

interface Props {
  open: boolean;
  title: string;
  searchLabel: string;
  onClose(): void;
  children(query: string): ReactNode;
}

/** A sheet to pick from by typing. It opens with an empty search each time. */
export function SearchSheet({ searchLabel, children, ...sheet }: Props): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <Sheet
      {...sheet}
      size="tall"
      onGone={() => setQuery('')}
      top={<SearchPill label={searchLabel} value={query} onChange={setQuery} />}
    >
      {children(query)}
    </Sheet>
  );
}
