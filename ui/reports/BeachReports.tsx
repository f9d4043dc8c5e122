import type { ReactNode } from 'react';
import { isFresh, type Report } from '../../core/reports/report';
import type { PagedReading } from '../../state/api/read';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { themed } from '../../theme';
import { Blank } from '../Blank';
import { Button } from '../Button';
import { MegaphoneIcon } from '../icons';
import { ItemMenu } from '../moderation/ItemMenu';
import { Panel, SectionTitle } from '../Panel';
import { Pending } from '../Pending';
import { ReportBody } from './ReportBody';

export function BeachReports({ reading }: { reading: PagedReading<Report> }): ReactNode {
  const styles = useStyles();
  const t = useT();
  const now = useNow();
  const { data: reports, loadMore } = reading;
  return (
    <>
      <SectionTitle>{t('reports.fromTheBeach')}</SectionTitle>
      {!reports && <Pending reading={reading} />}
      {reports?.length === 0 && (
        <Blank icon={MegaphoneIcon} title={t('reports.none')} body={t('reports.noneBody')} />
      )}
      {reports?.map((report) => (
        <Panel key={report.id} role="article" style={!isFresh(report, now) && styles.old}>
          <ReportBody report={report}>
            <ItemMenu targetType="report" targetId={report.id} authorId={report.authorId} />
          </ReportBody>
        </Panel>
      ))}
      {loadMore && <Button label={t('reports.older')} onPress={loadMore} />}
    </>
  );
}

const useStyles = themed((colors) => ({
  old: { backgroundColor: colors.page, borderColor: colors.line, boxShadow: 'none' },
}));
