import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useOpenPage } from '../../state/links';
import { useT } from '../../state/preferences';
import { Column } from '../Flow';
import { FileTextIcon, LifebuoyIcon, LockSimpleIcon } from '../icons';
import { Logo } from '../Logo';
import { Menu, MenuRow } from '../Menu';
import { Panel, SectionTitle } from '../Panel';
import { Screen, Scroll } from '../Screen';
import { Txt } from '../Txt';

export function AboutScreen(): ReactNode {
  const t = useT();
  const openPage = useOpenPage();
  return (
    <Screen title={t('about.title')}>
      <Scroll>
        <Column centred>
          <Logo size={88} />
          <Txt size="heading">{t('common.appName')}</Txt>
          <Txt size="small" tone="muted" centred>
            {t('about.pitch')}
          </Txt>
          <Txt size="tiny" tone="muted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Txt>
        </Column>
        <Menu>
          <MenuRow
            icon={LifebuoyIcon}
            label={t('about.support')}
            onPress={() => openPage('support')}
          />
          <MenuRow icon={FileTextIcon} label={t('about.terms')} onPress={() => openPage('terms')} />
          <MenuRow
            icon={LockSimpleIcon}
            label={t('about.privacy')}
            onPress={() => openPage('privacy')}
          />
        </Menu>
        <SectionTitle>{t('about.credits')}</SectionTitle>
        <Panel>
          {(['forecast', 'places', 'design'] as const).map((part) => (
            <Column key={part} space="none">
              <Txt size="control">{t(`about.credit.${part}`)}</Txt>
              {CREDITS[part].map((credit) => (
                <Txt key={credit} size="small" written>
                  {credit}
                </Txt>
              ))}
            </Column>
          ))}
        </Panel>
      </Scroll>
    </Screen>
  );
}

/** As their licences word them. */
const CREDITS = {
  forecast: ['NOAA GFS-Wave and GFS (public domain)'],
  places: [
    'Israel Central Bureau of Statistics',
    'Israel Ministry of Transport',
    '© OpenStreetMap contributors (ODbL)',
    '© OpenMapTiles',
    'GeoNames (CC BY 4.0)',
    'Who’s On First (CC BY)',
    'hofim-server (ISC)',
  ],
  design: ['Rubik and Figtree (OFL)', 'Phosphor Icons (MIT)'],
};
