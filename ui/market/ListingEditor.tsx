import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { feetAndInches } from '../../core/market/boardLength';
import {
  createListing,
  getListing,
  listingFields,
  updateListing,
} from '../../core/market/endpoints';
import {
  CATEGORIES,
  CONDITIONS,
  MAX_PHOTOS,
  isBoard,
  withFittingDetails,
  type Listing,
} from '../../core/market/listing';
import { displayPhone } from '../../core/phone';
import { screens } from '../../core/screens';
import { ltr } from '../../core/text';
import { useUser } from '../../state/accounts/session';
import { useRead } from '../../state/api/read';
import { SHOWS_LISTINGS } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useUploads } from '../../state/media/uploads';
import { useT } from '../../state/preferences';
import { WhatsAppField } from '../accounts/fields';
import { ChoiceField } from '../form/ChoiceField';
import { Editing } from '../form/Editing';
import { FormScreen } from '../form/FormScreen';
import { Pair } from '../form/Pair';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { PhotosField } from '../media/PhotosField';
import { Panel } from '../Panel';
import { PlaceField } from '../places/PlaceField';
import { goBack } from '../Screen';

export function ListingEditor({ listing }: { listing?: Listing }): ReactNode {
  const t = useT();
  const user = useUser();
  const uploads = useUploads();
  const create = useWrite(createListing, SHOWS_LISTINGS);
  const update = useWrite(updateListing, SHOWS_LISTINGS);

  const form = useForm({
    schema: listingFields,
    initial: {
      photos: listing?.photos ?? [],
      title: listing?.title ?? '',
      category: listing?.category ?? '',
      condition: listing?.condition ?? 'used',
      priceIls: String(listing?.priceIls ?? ''),
      brand: listing?.brand ?? '',
      lengthIn: listing?.lengthIn ? feetAndInches(listing.lengthIn) : '',
      litres: String(listing?.litres ?? ''),
      size: listing?.size ?? '',
      description: listing?.description ?? '',
      city: listing?.city ?? '',
      whatsapp: displayPhone(listing?.whatsapp ?? user?.whatsapp ?? user?.phone ?? ''),
    },
    toInput: withFittingDetails,
    async save(fields) {
      const input = { ...fields, photos: await Promise.all(fields.photos.map(uploads.urlOf)) };
      return listing ? update({ params: { id: listing.id }, input }) : create({ input });
    },
    onSaved: ({ id }) => (listing ? goBack() : router.replace(screens.listing(id))),
  });

  return (
    <FormScreen
      form={form}
      title={t(listing ? 'market.edit' : 'market.post')}
      footer={<Submit form={form} label={t(listing ? 'common.save' : 'market.publish')} />}
    >
      <Panel>
        <PhotosField
          name="photos"
          most={MAX_PHOTOS}
          label={t('market.photos')}
          hint={t('market.photosHint', { most: MAX_PHOTOS })}
          uploads={uploads}
        />
      </Panel>
      <Panel>
        <TextField name="title" label={t('market.title')} />
        <ChoiceField
          name="category"
          label={t('market.category')}
          options={CATEGORIES.map((value) => ({ value, label: t(`market.categories.${value}`) }))}
        />
        <ChoiceField
          name="condition"
          label={t('market.condition')}
          options={CONDITIONS.map((value) => ({ value, label: t(`market.conditions.${value}`) }))}
        />
        <TextField
          name="priceIls"
          kind="whole"
          label={t('market.price')}
          hint={t('market.priceHint')}
          unit="₪"
        />
      </Panel>
      <Panel>
        <TextField name="brand" optional label={t('market.brand')} />
        {isBoard(form.values.category) ? (
          <Pair>
            <TextField
              name="lengthIn"
              kind="boardLength"
              optional
              label={t('market.length')}
              placeholder={ltr("6'2")}
            />
            <TextField
              name="litres"
              kind="decimal"
              optional
              label={t('market.volume')}
              unit={t('market.litresUnit')}
            />
          </Pair>
        ) : (
          <TextField name="size" optional label={t('market.size')} />
        )}
        <TextField name="description" kind="paragraph" optional label={t('market.description')} />
      </Panel>
      <Panel>
        <PlaceField name="city" label={t('market.city')} />
        <WhatsAppField />
      </Panel>
    </FormScreen>
  );
}

export function EditListingScreen({ id }: { id: string }): ReactNode {
  return (
    <Editing
      title={useT()('market.edit')}
      reading={useRead(getListing, { params: { id } }, { fresh: true })}
    >
      {(listing) => <ListingEditor listing={listing} />}
    </Editing>
  );
}
