import type { ReactNode } from 'react';
import { contactSeller, getListing } from '../../core/market/endpoints';
import { useUser } from '../../state/accounts/session';
import { useRead } from '../../state/api/read';
import { useT } from '../../state/preferences';
import { useWhatsApp } from '../accounts/useWhatsApp';
import { Button } from '../Button';
import { ItemMenu } from '../moderation/ItemMenu';
import { Loaded } from '../Pending';
import { Screen, goBack } from '../Screen';
import { ShareButton } from '../ShareButton';
import { ListingBody } from './ListingBody';
import { SellerActions } from './SellerActions';

export function ListingScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const userId = useUser()?.id;
  const reading = useRead(getListing, { params: { id } });
  const listing = reading.data;
  const chat = useWhatsApp(
    contactSeller,
    { params: { id } },
    t('market.chatLine', { title: listing?.title }),
  );

  return (
    <Screen
      title={t('market.listing')}
      action={
        listing &&
        listing.status !== 'hidden' && <ShareButton kind="listings" id={id} title={listing.title} />
      }
      menu={listing && <ItemMenu targetType="listing" targetId={id} authorId={listing.sellerId} />}
      footer={
        listing &&
        (listing.sellerId === userId ? (
          <SellerActions listing={listing} onDeleted={goBack} />
        ) : (
          listing.status === 'active' && <Button kind="filled" {...chat} />
        ))
      }
    >
      <Loaded reading={reading}>{(loaded) => <ListingBody listing={loaded} />}</Loaded>
    </Screen>
  );
}
