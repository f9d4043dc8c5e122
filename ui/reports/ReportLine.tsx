import type { ReactNode } from 'react';
import { formatAgo } from '../../core/format';
import { bandText, type Report } from '../../core/reports/report';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { Row } from '../Flow';
import { MegaphoneIcon, SealCheckIcon } from '../icons';
import { Mark } from '../Mark';
import { Txt } from '../Txt';

/** A report in one line, to stand beside the forecast. */
export function ReportLine({
  report: { verified, waveBand, crowd, createdAt },
}: {
  report: Report;
}): ReactNode {
  const t = useT();
  const ago = formatAgo(t, createdAt, useNow());
  const tone = verified ? 'verified' : 'muted';
  return (
    <Row space="xs">
      <Mark
        icon={verified ? SealCheckIcon : MegaphoneIcon}
        size={16}
        tone={tone}
        filled={verified}
      />
      <Txt size="small" tone={tone} grow>
        {t(verified ? 'reports.lineVerified' : 'reports.line', {
          ago,
          seen: `${bandText(t, waveBand)} · ${t(`reports.crowds.${crowd}`)}`,
        })}
      </Txt>
    </Row>
  );
}
