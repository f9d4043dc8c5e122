import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { heightText } from '../../core/forecast/words';
import { formatAgo } from '../../core/format';
import { bandText, isFresh, type Report } from '../../core/reports/report';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { PersonLine } from '../accounts/PersonLine';
import { Column, Row } from '../Flow';
import { SealCheckIcon } from '../icons';
import { Mark } from '../Mark';
import { Gallery } from '../media/Gallery';
import { Txt } from '../Txt';

/** All of a report, greyed once it is six hours old. `children` are the buttons beside its author. */
export function ReportBody({
  report,
  children,
}: {
  report: Report;
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  const now = useNow();
  const grey = isFresh(report, now) ? undefined : 'muted';
  const proofTone = grey ?? (report.verified ? 'verified' : 'muted');
  const proof = (
    <Row space="xs">
      {report.verified && <Mark icon={SealCheckIcon} size={15} tone={proofTone} filled />}
      <Txt size="tiny" tone={proofTone}>
        {`${t(report.verified ? 'reports.verified' : 'reports.unverified')} · ${formatAgo(t, report.createdAt, now)}`}
      </Txt>
    </Row>
  );
  return (
    <Column>
      <PersonLine person={report.author} note={proof}>
        {children}
      </PersonLine>
      <Column space="none">
        <Row wrap>
          <Txt size="heading" tone={grey ?? 'accent'}>
            {bandText(t, report.waveBand)}
          </Txt>
          {report.forecastHeightM !== null && (
            <Txt size="tiny" tone="muted">
              {t('reports.forecastSaid', { height: heightText(report.forecastHeightM) })}
            </Txt>
          )}
        </Row>
        <Txt size="small" tone={grey}>
          {[
            t(`reports.crowds.${report.crowd}`),
            t(`forecast.wind.${report.wind}`),
            t(`reports.entrySaid.${report.entry}`),
          ].join(' · ')}
        </Txt>
      </Column>
      {report.comment && (
        <Txt written tone={grey}>
          {report.comment}
        </Txt>
      )}
      {report.photoUrl && (
        <View style={grey && styles.faded}>
          <Gallery urls={[report.photoUrl]} title={t('reports.title')} aspectRatio={3 / 2} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.55 } });
