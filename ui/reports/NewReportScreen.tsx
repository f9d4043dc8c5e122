import { useEffect, useRef, useState, type ReactNode } from 'react';
import { beachName } from '../../core/forecast/beach';
import type { Beach } from '../../core/forecast/types';
import { WIND_KINDS } from '../../core/forecast/wind';
import { kmBetween } from '../../core/geo';
import { createReport } from '../../core/reports/endpoints';
import { CROWDS, ENTRIES, WAVE_BANDS, bandText, tooFar } from '../../core/reports/report';
import { SHOWS_REPORTS } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useBeach } from '../../state/forecast';
import { useHere, type Whereabouts } from '../../state/location';
import { useUploads } from '../../state/media/uploads';
import { useLocale, useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { Banner } from '../Banner';
import { Row } from '../Flow';
import { ChoiceField } from '../form/ChoiceField';
import { FormScreen } from '../form/FormScreen';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { NavigationArrowIcon, SealCheckIcon } from '../icons';
import { Mark } from '../Mark';
import { PhotosField, asPhotos } from '../media/PhotosField';
import { Panel } from '../Panel';
import { goBack } from '../Screen';
import { Txt } from '../Txt';

/** A phone that shares only an approximate position cannot show that it is at the beach, or not. */
const unlessVague = (where: Whereabouts): Whereabouts =>
  where.status === 'found' && where.accuracyM > 1000 ? { status: 'noFix' } : where;

/** Says, before anything is filled in, what will become of a report sent from here. */
function OnSite({
  beach,
  where,
  onRetry,
}: {
  beach: Beach;
  where: Whereabouts;
  onRetry(): void;
}): ReactNode {
  const t = useT();
  const retry = { label: t('common.retry'), onPress: onRetry };
  const far = where.point && tooFar(kmBetween(where.point, beach));
  if (far) return <Banner mood="danger" text={t('problems.too_far', far)} action={retry} />;
  if (!where.point && where.status !== 'locating')
    return (
      <Banner
        mood="caution"
        icon={NavigationArrowIcon}
        text={t('reports.noLocation')}
        action={retry}
      />
    );
  const tone = where.point ? 'verified' : 'muted';
  return (
    <Row>
      <Mark
        icon={where.point ? SealCheckIcon : NavigationArrowIcon}
        tone={tone}
        filled={!!where.point}
      />
      <Txt size="small" tone={tone}>
        {t(where.point ? 'reports.onSite' : 'reports.locating')}
      </Txt>
    </Row>
  );
}

export function NewReportScreen({ id: beachId }: { id: string }): ReactNode {
  const t = useT();
  const locale = useLocale();
  const toast = useToast();
  const beach = useBeach(beachId);
  const uploads = useUploads();
  const create = useWrite(createReport, SHOWS_REPORTS);

  const { locate } = useHere();
  const fix = useRef<Promise<Whereabouts>>(undefined);
  const [where, setWhere] = useState<Whereabouts>({ status: 'locating' });
  useEffect(() => {
    if (where.status !== 'locating') return;
    fix.current = locate().then(unlessVague);
    void fix.current.then(setWhere);
  }, [locate, where.status]);

  const form = useForm({
    schema: createReport.input,
    initial: { waveBand: '', crowd: '', wind: '', entry: '', comment: '', photo: asPhotos(null) },
    async save(seen, { photo }) {
      const input = {
        ...seen,
        photoUrl: await uploads.urlOf(photo[0]),
        location: (await fix.current)?.point,
      };
      await create({ params: { beachId }, input });
    },
    onSaved() {
      toast(t('reports.thanks'));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={beach ? t('reports.at', { beach: beachName(beach, locale) }) : t('reports.title')}
      footer={<Submit form={form} label={t('reports.submit')} />}
    >
      <Panel>
        {beach && (
          <OnSite beach={beach} where={where} onRetry={() => setWhere({ status: 'locating' })} />
        )}
        <ChoiceField
          name="waveBand"
          label={t('reports.height')}
          options={WAVE_BANDS.map((value) => ({ value, label: bandText(t, value) }))}
        />
        <ChoiceField
          name="crowd"
          label={t('reports.crowd')}
          options={CROWDS.map((value) => ({ value, label: t(`reports.crowds.${value}`) }))}
        />
        <ChoiceField
          name="wind"
          label={t('forecast.windLabel')}
          hint={t('reports.windHint')}
          options={WIND_KINDS.map((value) => ({ value, label: t(`forecast.wind.${value}`) }))}
        />
        <ChoiceField
          name="entry"
          label={t('reports.entry')}
          options={ENTRIES.map((value) => ({ value, label: t(`reports.entries.${value}`) }))}
        />
      </Panel>
      <Panel>
        <TextField
          name="comment"
          kind="paragraph"
          optional
          label={t('reports.comment')}
          placeholder={t('reports.commentExample')}
        />
        <PhotosField name="photo" optional label={t('media.photo')} uploads={uploads} />
      </Panel>
    </FormScreen>
  );
}
