import type { ReactNode } from 'react';
import { deleteReport, listMyReports } from '../../core/reports/endpoints';
import type { Report } from '../../core/reports/report';
import { useReadList } from '../../state/api/read';
import { SHOWS_REPORTS } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useBeachName } from '../../state/forecast';
import { useT } from '../../state/preferences';
import { Badge } from '../Banner';
import { DeleteButton } from '../DeleteButton';
import { MegaphoneIcon } from '../icons';
import { List } from '../List';
import { Panel } from '../Panel';
import { Screen } from '../Screen';
import { Txt } from '../Txt';
import { ReportBody } from './ReportBody';

function OwnReport({ report }: { report: Report }): ReactNode {
  const t = useT();
  const remove = useWrite(deleteReport, SHOWS_REPORTS);
  return (
    <Panel>
      <Txt size="strong">{useBeachName(report.beachId)}</Txt>
      {report.status === 'hidden' && <Badge mood="danger" text={t('moderation.hiddenMark')} />}
      <ReportBody report={report}>
        <DeleteButton
          question={t('reports.deleteQuestion')}
          onDelete={() => remove({ params: { id: report.id } })}
        />
      </ReportBody>
    </Panel>
  );
}

export function MyReportsScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('reports.mine')}>
      <List
        reading={useReadList(listMyReports, { input: {} })}
        row={(report) => <OwnReport report={report} />}
        empty={{
          icon: MegaphoneIcon,
          title: t('reports.noneMine'),
          body: t('reports.noneMineBody'),
        }}
      />
    </Screen>
  );
}
