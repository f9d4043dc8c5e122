import type { ReactNode } from 'react';
import { getBusiness } from '../../core/businesses/endpoints';
import { useRead } from '../../state/api/read';
import { useT } from '../../state/preferences';
import { ItemMenu } from '../moderation/ItemMenu';
import { Loaded } from '../Pending';
import { Screen } from '../Screen';
import { ShareButton } from '../ShareButton';
import { CardBody } from './CardBody';

export function BusinessScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const reading = useRead(getBusiness, { params: { id } });
  const { data } = reading;
  return (
    <Screen
      title={t('businesses.card')}
      action={data && <ShareButton kind="businesses" id={id} title={data.name} />}
      menu={data && <ItemMenu targetType="business" targetId={id} authorId={data.ownerId} />}
    >
      <Loaded reading={reading}>{(card) => <CardBody card={card} />}</Loaded>
    </Screen>
  );
}
