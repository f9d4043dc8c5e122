/** One item before a moderator: as users see it, with its flags and the decisions that are open. */
import type { ReactNode } from 'react';
import { dismissFlags, hideItem, restoreItem } from '../../core/moderation/endpoints';
import { REASONS, type Case } from '../../core/moderation/flags';
import { useGate } from '../../state/accounts/gate';
import { SHOWS_CONTENT } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { corner, gap, themed } from '../../theme';
import { PersonLine } from '../accounts/PersonLine';
import { Badge } from '../Banner';
import { CardBody } from '../businesses/CardBody';
import { PromotionPanel } from '../businesses/Promotions';
import { Button, IconButton } from '../Button';
import { Column, Row } from '../Flow';
import { FlagIcon, LockSimpleIcon } from '../icons';
import { Mark } from '../Mark';
import { ListingBody } from '../market/ListingBody';
import { Panel } from '../Panel';
import { ReportBody } from '../reports/ReportBody';
import { RideBody } from '../rides/RideBody';
import { Txt } from '../Txt';
import { useSuspend } from './useSuspend';

function AsUsersSeeIt({ subject: { targetType, item } }: { subject: Case }): ReactNode {
  switch (targetType) {
    case 'listing':
      return <ListingBody listing={item} />;
    case 'ride':
      return <RideBody ride={item} />;
    case 'promotion':
      return <PromotionPanel promotion={item} />;
    case 'business':
      return <CardBody card={item} />;
    case 'report':
      return (
        <Panel>
          <ReportBody report={item} />
        </Panel>
      );
  }
}

export function CaseView({ subject }: { subject: Case }): ReactNode {
  const styles = useStyles();
  const t = useT();
  const { pass } = useGate();
  const suspend = useSuspend();
  const hide = useWrite(hideItem, SHOWS_CONTENT);
  const dismiss = useWrite(dismissFlags, SHOWS_CONTENT);
  const restore = useWrite(restoreItem, SHOWS_CONTENT);
  const { targetType, targetId, author, hidden, reasons } = subject;
  const args = { input: { targetType, targetId } };
  const undecided = reasons.length > 0;

  return (
    <Column style={styles.frame}>
      <Panel>
        <PersonLine person={author} note={t(`moderation.target.${targetType}`)}>
          {author && (
            <IconButton
              kind="danger"
              icon={LockSimpleIcon}
              label={t('moderation.suspend')}
              onPress={() => pass(() => suspend(author.id))}
            />
          )}
        </PersonLine>
        {hidden && undecided && <Badge mood="danger" text={t('moderation.autoHidden')} />}
        {reasons.map((reason, index) => {
          const known = REASONS.find((each) => each === reason);
          return (
            <Row key={index}>
              <Mark icon={FlagIcon} size={16} tone="danger" />
              <Txt size="small" written>
                {known ? t(`moderation.reason.${known}`) : reason}
              </Txt>
            </Row>
          );
        })}
        {undecided ? (
          <Row>
            <Button
              grow
              kind="danger"
              label={t('moderation.hide')}
              onPress={() => pass(() => hide(args))}
            />
            <Button
              grow
              label={t('moderation.dismiss')}
              onPress={() => pass(() => dismiss(args))}
            />
          </Row>
        ) : (
          <Button label={t('moderation.restore')} onPress={() => pass(() => restore(args))} />
        )}
      </Panel>
      <AsUsersSeeIt key={targetId} subject={subject} />
    </Column>
  );
}

const useStyles = themed((colors) => ({
  frame: { padding: gap.xs, borderRadius: corner.panel + gap.xs, backgroundColor: colors.wash },
}));
