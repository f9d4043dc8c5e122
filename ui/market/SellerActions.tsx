import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { deleteListing, markSold, renewListing } from '../../core/market/endpoints';
import type { Listing } from '../../core/market/listing';
import { screens } from '../../core/screens';
import { useGate } from '../../state/accounts/gate';
import { SHOWS_LISTINGS } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { Button, IconButton } from '../Button';
import { DeleteButton } from '../DeleteButton';
import { Column, Row } from '../Flow';
import { ArrowClockwiseIcon, PencilSimpleIcon } from '../icons';

export function SellerActions({
  listing: { id, status, hiddenBecause },
  onDeleted,
}: {
  listing: Listing;
  onDeleted?(): void;
}): ReactNode {
  const t = useT();
  const toast = useToast();
  const { pass } = useGate();
  const sell = useWrite(markSold, SHOWS_LISTINGS);
  const relist = useWrite(renewListing, SHOWS_LISTINGS);
  const remove = useWrite(deleteListing, SHOWS_LISTINGS);
  const args = { params: { id } };
  const renew = {
    icon: ArrowClockwiseIcon,
    label: t('market.renew'),
    onPress: () => pass(() => relist(args).then(() => toast(t('market.renewed')))),
  };

  return (
    <Row>
      <Column grow>
        {status === 'active' ? (
          <Button label={t('market.markSold')} onPress={() => pass(() => sell(args))} />
        ) : (
          hiddenBecause !== 'moderation' && <Button {...renew} />
        )}
      </Column>
      {status === 'active' && <IconButton {...renew} />}
      <IconButton
        icon={PencilSimpleIcon}
        label={t('common.edit')}
        onPress={() => pass(() => router.push(screens.editListing(id)))}
      />
      <DeleteButton
        question={t('market.deleteQuestion')}
        onDelete={() => remove(args).then(onDeleted)}
      />
    </Row>
  );
}
