import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LOCALES } from '../../core/i18n';
import { screens } from '../../core/screens';
import { useUser } from '../../state/accounts/session';
import { useForecast } from '../../state/forecast';
import { useLocale, usePreferences, useT } from '../../state/preferences';
import { gap } from '../../theme';
import { Button } from '../Button';
import { Column, Row } from '../Flow';
import { Logo } from '../Logo';
import { Pills } from '../Pills';
import { Txt } from '../Txt';

export function WelcomeScreen(): ReactNode {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const { choose } = usePreferences();
  const signedIn = !!useUser();
  // It is there by the time the first screen opens.
  useForecast();

  const enter = useCallback(() => {
    choose({ welcomed: true });
    router.dismissTo(screens.forecast);
  }, [choose]);
  useFocusEffect(useCallback(() => (signedIn ? enter() : undefined), [enter, signedIn]));

  return (
    <ScrollView
      contentContainerStyle={[
        styles.page,
        { paddingTop: top + gap.gutter, paddingBottom: bottom + gap.lg },
      ]}
    >
      <View style={styles.languages}>
        <Pills
          label={t('settings.language')}
          options={LOCALES.map((value) => ({ value, label: t(`common.language.${value}`) }))}
          value={useLocale()}
          onChange={(language) => choose({ language })}
        />
      </View>
      <Column centred space="gutter">
        <Logo size={168} />
        <Txt role="heading" size="giant" centred style={styles.name}>
          {t('common.appName')}
        </Txt>
        <Txt size="heading" weight="regular" centred>
          {t('about.motto')}
        </Txt>
        <Txt tone="muted" centred>
          {t('about.pitch')}
        </Txt>
      </Column>
      <Column>
        <Button kind="filled" label={t('accounts.asGuest')} onPress={enter} />
        <Row>
          <Button grow label={t('common.signIn')} onPress={() => router.push(screens.signIn)} />
          <Button
            grow
            label={t('accounts.register')}
            onPress={() => router.push(screens.register)}
          />
        </Row>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'space-between', gap: gap.lg, paddingHorizontal: gap.lg },
  languages: { alignItems: 'center' },
  name: { fontSize: 46, lineHeight: 54 },
});
