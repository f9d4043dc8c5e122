/** Where an owner publishes their card and manages its promotions. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { updateMe } from '../../core/accounts/endpoints';
import { getMyCard } from '../../core/businesses/endpoints';
import { screens } from '../../core/screens';
import { useAccountWrite } from '../../state/accounts/account';
import { useGate } from '../../state/accounts/gate';
import { useUser } from '../../state/accounts/session';
import { useRead } from '../../state/api/read';
import { useT } from '../../state/preferences';
import { Blank } from '../Blank';
import { Button } from '../Button';
import { StorefrontIcon } from '../icons';
import { Loaded } from '../Pending';
import { Screen, Scroll } from '../Screen';
import { OwnCardPanel } from './OwnCardPanel';
import { OwnPromotions } from './OwnPromotions';

export function MyBusinessScreen(): ReactNode {
  const t = useT();
  const { pass, busy } = useGate();
  const update = useAccountWrite(updateMe);
  const isBusiness = useUser()?.accountType === 'business';
  const reading = useRead(getMyCard, {}, { enabled: isBusiness });

  async function start(): Promise<void> {
    if (!isBusiness) await update({ input: { accountType: 'business' } });
    router.push(screens.editBusiness);
  }

  if (!isBusiness || reading.data === null) {
    const label = t(isBusiness ? 'businesses.create' : 'businesses.switch');
    return (
      <Screen
        title={t('businesses.mine')}
        footer={<Button kind="filled" label={label} busy={busy} onPress={() => pass(start)} />}
      >
        <Scroll>
          <Blank
            icon={StorefrontIcon}
            title={t('businesses.pitch')}
            body={t('businesses.pitchBody')}
          />
        </Scroll>
      </Screen>
    );
  }
  return (
    <Screen title={t('businesses.mine')}>
      <Loaded reading={reading}>
        {(card) =>
          card && (
            <>
              <OwnCardPanel card={card} />
              <OwnPromotions promotions={card.promotions} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
