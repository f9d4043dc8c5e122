/** A form as a whole screen: it scrolls to the first error, and asks before changes are lost. */
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { FormikProvider } from 'formik';
import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useT } from '../../state/preferences';
import { gap } from '../../theme';
import { usePrompts } from '../Prompts';
import { Screen, Scroll, type ScreenProps } from '../Screen';
import { RevealContext } from './Field';
import type { Form } from './useForm';

interface Props<Values> extends ScreenProps {
  form: Form<Values>;
  /** Leaving needs no question: there is nothing here that took effort. */
  leaveFreely?: boolean;
}

export function FormScreen<Values>({
  form,
  leaveFreely,
  children,
  ...screen
}: Props<Values>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { confirm } = usePrompts();

  usePreventRemove(form.dirty && !leaveFreely, async ({ data }) => {
    const question = {
      title: t('form.discardTitle'),
      body: t('form.discardBody'),
      yes: t('form.discard'),
      no: t('form.keepEditing'),
    };
    if (form.saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealedTry = useRef(0);
  const reveal = useCallback((field: View, submitCount: number) => {
    if (revealedTry.current === submitCount || !content.current) return;
    revealedTry.current = submitCount;
    field.measureLayout(content.current, (_, y) =>
      scroll.current?.scrollTo({ y: Math.max(0, y - gap.xl) }),
    );
  }, []);

  return (
    <FormikProvider value={form}>
      <Screen {...screen}>
        <Scroll ref={scroll}>
          <View ref={content} collapsable={false} style={styles.content}>
            <RevealContext value={reveal}>{children}</RevealContext>
          </View>
        </Scroll>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: gap.md } });
