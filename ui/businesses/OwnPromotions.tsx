import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type Promotion } from '../../core/businesses/business';
import { deletePromotion } from '../../core/businesses/endpoints';
import { screens } from '../../core/screens';
import { useGate } from '../../state/accounts/gate';
import { SHOWS_BUSINESSES } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { DeleteButton } from '../DeleteButton';
import { Row } from '../Flow';
import { PencilSimpleIcon, PlusIcon } from '../icons';
import { SectionTitle } from '../Panel';
import { PromotionPanel } from './Promotions';

export function OwnPromotions({ promotions }: { promotions: Promotion[] }): ReactNode {
  const t = useT();
  const { pass } = useGate();
  const remove = useWrite(deletePromotion, SHOWS_BUSINESSES);
  return (
    <>
      <SectionTitle>{t('businesses.promotions')}</SectionTitle>
      {promotions.length === 0 && <Banner text={t('businesses.promotionsBody')} />}
      <Button
        icon={PlusIcon}
        label={t('businesses.newPromotion')}
        onPress={() => pass(() => router.push(screens.newPromotion))}
      />
      {promotions.map((promotion) => (
        <PromotionPanel key={promotion.id} promotion={promotion}>
          <Row>
            <Button
              grow
              icon={PencilSimpleIcon}
              label={t('common.edit')}
              onPress={() => pass(() => router.push(screens.editPromotion(promotion.id)))}
            />
            <DeleteButton
              question={t('businesses.deleteQuestion')}
              onDelete={() => remove({ params: { id: promotion.id } })}
            />
          </Row>
        </PromotionPanel>
      ))}
    </>
  );
}
