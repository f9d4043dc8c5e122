import type { ReactNode } from 'react';
import { BUSINESS_TYPES, DEFAULT_THEME, type OwnCard } from '../../core/businesses/business';
import { cardFields, getMyCard, saveCard } from '../../core/businesses/endpoints';
import { displayPhone } from '../../core/phone';
import { locateAddress } from '../../core/places/endpoints';
import { useRead } from '../../state/api/read';
import { useCall } from '../../state/api/send';
import { SHOWS_BUSINESSES } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useUploads } from '../../state/media/uploads';
import { useLocale, useT } from '../../state/preferences';
import { WhatsAppField } from '../accounts/fields';
import { ChoiceField } from '../form/ChoiceField';
import { Editing } from '../form/Editing';
import { FormScreen } from '../form/FormScreen';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { PhotosField, asPhotos } from '../media/PhotosField';
import { Panel } from '../Panel';
import { goBack } from '../Screen';
import { AddressField, pinIn } from './AddressField';
import { ThemeField } from './ThemeField';

function CardForm({ card }: { card: OwnCard | null }): ReactNode {
  const t = useT();
  const locale = useLocale();
  const call = useCall();
  const uploads = useUploads();
  const save = useWrite(saveCard, SHOWS_BUSINESSES);

  const form = useForm({
    schema: cardFields,
    initial: {
      name: card?.name ?? '',
      type: card?.type ?? '',
      description: card?.description ?? '',
      address: card?.address ?? '',
      pin:
        card?.areaNames && card.lat !== null && card.lng !== null
          ? { label: card.areaNames[locale], lat: card.lat, lng: card.lng }
          : null,
      phone: displayPhone(card?.phone ?? ''),
      whatsapp: displayPhone(card?.whatsapp ?? ''),
      hours: card?.hours ?? '',
      logo: asPhotos(card?.logoUrl),
      cover: asPhotos(card?.coverUrl),
      theme: card?.theme ?? DEFAULT_THEME,
    },
    async save(fields, { pin, logo, cover }) {
      const places = fields.address
        ? await call(locateAddress, { input: { q: fields.address } })
        : undefined;
      const photos = {
        logoUrl: await uploads.urlOf(logo[0]),
        coverUrl: await uploads.urlOf(cover[0]),
      };
      await save({ input: { ...fields, ...photos, ...pinIn(places?.items[0], pin) } });
    },
    onSaved: goBack,
  });
  const isDraft = !card || card.status === 'draft';

  return (
    <FormScreen
      form={form}
      title={t('businesses.edit')}
      footer={<Submit form={form} label={t(isDraft ? 'businesses.saveDraft' : 'common.save')} />}
    >
      <Panel>
        <TextField name="name" label={t('businesses.name')} />
        <ChoiceField
          name="type"
          label={t('businesses.type')}
          options={BUSINESS_TYPES.map((value) => ({
            value,
            label: t(`businesses.types.${value}`),
          }))}
        />
        <TextField
          name="phone"
          kind="phone"
          label={t('businesses.phone')}
          hint={t('businesses.phoneHint')}
        />
        <AddressField />
      </Panel>
      <Panel>
        <TextField name="description" kind="paragraph" optional label={t('market.description')} />
        <TextField name="hours" kind="paragraph" optional label={t('businesses.hours')} />
        <WhatsAppField optional />
      </Panel>
      <Panel>
        <PhotosField name="logo" optional label={t('businesses.logo')} uploads={uploads} />
        <PhotosField name="cover" optional label={t('businesses.cover')} uploads={uploads} />
        <ThemeField />
      </Panel>
    </FormScreen>
  );
}

export function CardEditor(): ReactNode {
  return (
    <Editing title={useT()('businesses.edit')} reading={useRead(getMyCard, {}, { fresh: true })}>
      {(card) => <CardForm card={card} />}
    </Editing>
  );
}
