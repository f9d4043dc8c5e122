/** An address typed freely, the place that it resolves to, and a pin that can then be moved. */
import { useMemo, useState, type ReactNode } from 'react';
import type { Point } from '../../core/geo';
import { locateAddress, type Place } from '../../core/places/endpoints';
import { useRead } from '../../state/api/read';
import { useT } from '../../state/preferences';
import { useSettled } from '../../state/settled';
import { Banner } from '../Banner';
import { useField } from '../form/Field';
import { TextField } from '../form/TextField';
import { MovableMap } from '../places/Maps';
import { Txt } from '../Txt';

/** A pin counts only while the address names the place, by its label, in which it was put. */
export const pinIn = (place: Place | undefined, pin: Place | null): Point | undefined =>
  place && pin?.label === place.label ? { lat: pin.lat, lng: pin.lng } : undefined;

/** The form's `address`, and its `pin`. */
export function AddressField(): ReactNode {
  const t = useT();
  const address = useField<string>('address');
  const pin = useField<Place | null>('pin');
  const [firstPin] = useState(pin.value);
  const q = useSettled(address.value.trim());
  const found = useRead(
    locateAddress,
    { input: { q } },
    { enabled: q !== '', keepLast: true, gcTime: 0 },
  ).data?.items;
  const place = q ? found?.[0] : undefined;
  const view = useMemo(
    () => place && { ...(pinIn(place, firstPin) ?? place), spanKm: 4 },
    [place, firstPin],
  );

  return (
    <>
      <TextField
        name="address"
        label={t('businesses.address')}
        placeholder={t('businesses.addressExample')}
      />
      {q !== '' && found?.length === 0 && !address.error && (
        <Banner mood="caution" text={t('problems.address_not_found')} />
      )}
      {place && view && (
        <>
          <Txt size="small" tone="muted">
            {t('businesses.pinHint', { place: place.label })}
          </Txt>
          <MovableMap
            height={200}
            view={view}
            pins={[{ id: 'pin', ...place, ...pinIn(place, pin.value) }]}
            onPress={(point) => pin.set({ ...point, label: place.label })}
          />
        </>
      )}
    </>
  );
}
