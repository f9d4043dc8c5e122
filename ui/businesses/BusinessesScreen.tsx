import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import {
  BUSINESS_TYPES,
  type BusinessEntry,
  type BusinessType,
} from '../../core/businesses/business';
import { listBusinesses } from '../../core/businesses/endpoints';
import { extentOf, roughly } from '../../core/geo';
import { useReadList } from '../../state/api/read';
import { useHere } from '../../state/location';
import { useT } from '../../state/preferences';
import { useSettled } from '../../state/settled';
import { GraduationCapIcon, StorefrontIcon, SwapIcon, UsersThreeIcon } from '../icons';
import { List } from '../List';
import { Pill, Strip } from '../Pills';
import { LocationHint } from '../places/LocationHint';
import { MovableMap } from '../places/Maps';
import { Controls, Screen } from '../Screen';
import { SearchPill } from '../SearchPill';
import { BusinessRow } from './BusinessRow';
import { PromotionStrip } from './Promotions';

const ICONS = {
  school: GraduationCapIcon,
  shop: StorefrontIcon,
  rental: SwapIcon,
  club: UsersThreeIcon,
};
/** With a position, the map opens on this many of the nearest. */
const FRAMED_NEARBY = 5;

export function BusinessesScreen(): ReactNode {
  const t = useT();
  const { point } = useHere();
  const list = useRef<FlashListRef<BusinessEntry>>(null);
  const [typed, setTyped] = useState('');
  const [type, setType] = useState<BusinessType>();
  const [selectedId, setSelectedId] = useState<string>();
  const q = useSettled(typed.trim());
  const reading = useReadList(
    listBusinesses,
    { input: { q, type, ...(point && roughly(point)) } },
    { keepLast: true },
  );
  const businesses = reading.data;

  const located = !!point;
  const view = useMemo(() => {
    if (!businesses?.length) return undefined;
    const extent = extentOf(located ? businesses.slice(0, FRAMED_NEARBY) : businesses);
    return { ...extent, spanKm: Math.max(4, extent.spanKm * 1.5) };
  }, [businesses, located]);

  function select(id: string): void {
    setSelectedId(id);
    const item = businesses?.find((business) => business.id === id);
    if (item) list.current?.scrollToItem({ item, animated: true, viewPosition: 0.7 });
  }

  return (
    <Screen tab title={t('common.tabs.businesses')}>
      <Controls>
        <SearchPill label={t('businesses.search')} value={typed} onChange={setTyped} />
        <Strip>
          {BUSINESS_TYPES.map((each) => (
            <Pill
              key={each}
              icon={ICONS[each]}
              label={t(`businesses.types.${each}`)}
              on={each === type}
              onPress={() => setType(each === type ? undefined : each)}
            />
          ))}
        </Strip>
      </Controls>
      <List
        ref={list}
        reading={reading}
        startsOverOn={`${type} ${q}`}
        header={
          <>
            {!q && <PromotionStrip />}
            {businesses && view && (
              <>
                <MovableMap
                  height={220}
                  view={view}
                  pins={businesses.map((business) => ({ ...business, label: business.name }))}
                  selectedId={selectedId}
                  onPinPress={select}
                />
                <LocationHint />
              </>
            )}
          </>
        }
        row={(business) => (
          <BusinessRow business={business} selected={business.id === selectedId} />
        )}
        empty={{
          icon: StorefrontIcon,
          title: t('businesses.none'),
          body: t(q || type ? 'businesses.noMatchBody' : 'businesses.noneBody'),
        }}
      />
    </Screen>
  );
}
