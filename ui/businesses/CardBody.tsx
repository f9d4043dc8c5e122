/** A business card in its owner's colour. It also previews a draft, so anything may be missing. */
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Card } from '../../core/businesses/business';
import { directionsUrl } from '../../core/businesses/directions';
import { contactBusiness } from '../../core/businesses/endpoints';
import { dialUrl } from '../../core/businesses/phone';
import { textOn } from '../../core/businesses/theme';
import { displayPhone } from '../../core/phone';
import { ltr } from '../../core/text';
import { useOpenUrl } from '../../state/links';
import { useT } from '../../state/preferences';
import { corner, gap } from '../../theme';
import { useWhatsApp } from '../accounts/useWhatsApp';
import { Column, Row } from '../Flow';
import { ClockIcon, MapPinIcon, NavigationArrowIcon, PhoneIcon, type Glyph } from '../icons';
import { Mark } from '../Mark';
import { Avatar, Photo } from '../media/Photo';
import { Panel } from '../Panel';
import { StillMap } from '../places/Maps';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { PromotionPanel } from './Promotions';

const LOGO = 80;

interface ActionProps {
  icon: Glyph;
  label: string;
  theme: string;
  disabled?: boolean;
  onPress(): void;
}

function RoundAction({ icon: Drawn, label, theme, disabled, onPress }: ActionProps): ReactNode {
  const color = textOn(theme);
  return (
    <Tap onPress={onPress} disabled={disabled} style={styles.action}>
      <View aria-hidden style={[styles.disc, { backgroundColor: color }]}>
        <Drawn size={24} color={theme} />
      </View>
      <Txt size="small" weight="medium" centred style={{ color }}>
        {label}
      </Txt>
    </Tap>
  );
}

function Detail({ icon, text }: { icon: Glyph; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Row space="md" style={styles.detail}>
      <Mark icon={icon} tone="accent" size={22} />
      <Txt written selectable grow>
        {text}
      </Txt>
    </Row>
  );
}

export function CardBody({ card }: { card: Card }): ReactNode {
  const t = useT();
  const open = useOpenUrl();
  const { id, theme, phone, lat, lng, coverUrl } = card;
  const name = card.name ?? t('businesses.unnamed');
  const place = lat !== null && lng !== null ? { lat, lng } : undefined;
  const chat = useWhatsApp(contactBusiness, { params: { id } }, t('businesses.chatLine', { name }));
  const ink = { color: textOn(theme) };

  return (
    <>
      <Panel bare style={{ backgroundColor: theme }}>
        {coverUrl ? <Photo url={coverUrl} style={styles.cover} /> : <View style={styles.noCover} />}
        <Column centred space="xs" style={styles.identity}>
          <View style={[styles.logo, { borderColor: ink.color }]}>
            <Avatar name={name} url={card.logoUrl} ground={theme} size={LOGO} />
          </View>
          <Txt role="heading" size="heading" written centred style={[styles.name, ink]}>
            {name}
          </Txt>
          {card.type && (
            <Txt size="small" style={ink}>
              {t(`businesses.types.${card.type}`)}
            </Txt>
          )}
          <Row style={styles.actions}>
            {phone && (
              <RoundAction
                theme={theme}
                icon={PhoneIcon}
                label={t('businesses.call')}
                onPress={() => open(dialUrl(phone))}
              />
            )}
            {card.hasWhatsapp && (
              <RoundAction
                theme={theme}
                {...chat}
                label={t('accounts.chat.short')}
                disabled={card.status !== 'published'}
              />
            )}
            {place && (
              <RoundAction
                theme={theme}
                icon={NavigationArrowIcon}
                label={t('businesses.directions')}
                onPress={() => open(directionsUrl(Platform.OS, place))}
              />
            )}
          </Row>
        </Column>
      </Panel>
      {card.promotions.map((promotion) => (
        <PromotionPanel key={promotion.id} promotion={promotion} />
      ))}
      <Panel bare>
        <Column space="md" style={styles.details}>
          {card.description !== '' && <Txt written>{card.description}</Txt>}
          <Detail icon={ClockIcon} text={card.hours} />
          <Detail icon={PhoneIcon} text={phone && ltr(displayPhone(phone))} />
          <Detail icon={MapPinIcon} text={card.address} />
        </Column>
        {place && <StillMap at={place} label={name} height={160} />}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.2 },
  noCover: { height: LOGO / 2 + gap.lg },
  identity: { marginTop: -LOGO / 2, padding: gap.gutter, paddingTop: 0 },
  logo: { borderWidth: 3, borderRadius: corner.round },
  name: { maxWidth: '100%' },
  actions: { paddingTop: gap.md, alignItems: 'flex-start' },
  action: { width: 78, alignItems: 'center', gap: gap.xs },
  disc: { padding: 14, borderRadius: corner.round },
  details: { padding: gap.gutter },
  detail: { alignItems: 'flex-start' },
});
