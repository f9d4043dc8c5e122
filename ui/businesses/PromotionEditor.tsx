import type { ReactNode } from 'react';
import type { Promotion } from '../../core/businesses/business';
import {
  createPromotion,
  getPromotion,
  promotionFields,
  updatePromotion,
} from '../../core/businesses/endpoints';
import { israelDate, plusDays } from '../../core/time';
import { useRead } from '../../state/api/read';
import { SHOWS_BUSINESSES } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useUploads } from '../../state/media/uploads';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { DateField } from '../form/DateField';
import { Editing } from '../form/Editing';
import { FormScreen } from '../form/FormScreen';
import { Pair } from '../form/Pair';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { PhotosField, asPhotos } from '../media/PhotosField';
import { Panel } from '../Panel';
import { goBack } from '../Screen';
import { Txt } from '../Txt';

export function PromotionEditor({ promotion }: { promotion?: Promotion }): ReactNode {
  const t = useT();
  const today = israelDate(useNow());
  const uploads = useUploads();
  const create = useWrite(createPromotion, SHOWS_BUSINESSES);
  const update = useWrite(updatePromotion, SHOWS_BUSINESSES);

  const form = useForm({
    schema: promotionFields,
    initial: {
      title: promotion?.title ?? '',
      body: promotion?.body ?? '',
      image: asPhotos(promotion?.imageUrl),
      startsOn: promotion?.startsOn ?? today,
      endsOn: promotion?.endsOn ?? plusDays(today, 14),
    },
    async save(fields, { image }) {
      const input = { ...fields, imageUrl: await uploads.urlOf(image[0] ?? null) };
      await (promotion ? update({ params: { id: promotion.id }, input }) : create({ input }));
    },
    onSaved: goBack,
  });

  return (
    <FormScreen
      form={form}
      title={t('businesses.promotion')}
      footer={<Submit form={form} label={t('common.save')} />}
    >
      <Panel>
        <TextField name="title" label={t('market.title')} />
        <TextField name="body" kind="paragraph" optional label={t('businesses.details')} />
        <PhotosField name="image" optional label={t('media.photo')} uploads={uploads} />
      </Panel>
      <Panel>
        <Pair>
          <DateField name="startsOn" mode="date" label={t('businesses.startsOn')} />
          <DateField name="endsOn" mode="date" label={t('businesses.endsOn')} />
        </Pair>
        <Txt size="small" tone="muted">
          {t('businesses.promotionsBody')}
        </Txt>
      </Panel>
    </FormScreen>
  );
}

export function EditPromotionScreen({ id }: { id: string }): ReactNode {
  return (
    <Editing
      title={useT()('businesses.promotion')}
      reading={useRead(getPromotion, { params: { id } }, { fresh: true })}
    >
      {(promotion) => <PromotionEditor promotion={promotion} />}
    </Editing>
  );
}
