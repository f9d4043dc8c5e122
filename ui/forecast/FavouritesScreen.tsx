import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { beachCity, shortBeachName } from '../../core/forecast/beach';
import { screens } from '../../core/screens';
import { useGate } from '../../state/accounts/gate';
import { useFavouriteIds, useFavourites, useSetFavourite } from '../../state/favourites';
import { useForecast } from '../../state/forecast';
import { useLocale, useT } from '../../state/preferences';
import { AddButton } from '../AddButton';
import { Column, Row } from '../Flow';
import { StarIcon } from '../icons';
import { List } from '../List';
import { MenuRow } from '../Menu';
import { PanelSlice } from '../Panel';
import { Screen } from '../Screen';
import { FavouriteButton } from './BeachActions';
import { BeachPicker } from './BeachPicker';

export function FavouritesScreen(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const { pass } = useGate();
  const setFavourite = useSetFavourite();
  const forecast = useForecast();
  const favourites = useFavourites();
  const ids = useFavouriteIds();
  const [picking, setPicking] = useState(false);
  const beaches = favourites.data
    ? forecast.data?.beaches.filter(({ id }) => ids.has(id))
    : undefined;

  return (
    <Screen
      title={t('forecast.favourites')}
      footer={<AddButton label={t('forecast.addBeach')} onPress={() => setPicking(true)} />}
    >
      <List
        joined
        reading={{ ...(forecast.data ? favourites : forecast), data: beaches }}
        row={(beach, index) => (
          <PanelSlice first={index === 0} last={beach === beaches?.at(-1)}>
            <Row>
              <Column grow>
                <MenuRow
                  label={shortBeachName(beach, locale)}
                  hint={beachCity(beach, locale)}
                  end={null}
                  onPress={() => router.push(screens.beach(beach.id))}
                />
              </Column>
              <FavouriteButton beachId={beach.id} />
            </Row>
          </PanelSlice>
        )}
        empty={{
          icon: StarIcon,
          title: t('forecast.noFavourites'),
          body: t('forecast.noFavouritesBody'),
        }}
      />
      <BeachPicker
        open={picking}
        onClose={() => setPicking(false)}
        onPick={(id) => pass(() => setFavourite(id, true))}
      />
    </Screen>
  );
}
