/** The frame of every screen: a centred title, the way back, and actions pinned at the bottom. */
import { router } from 'expo-router';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screens } from '../core/screens';
import { useT } from '../state/preferences';
import { TOUCH, gap, themed } from '../theme';
import { IconButton } from './Button';
import { DOCK_HEIGHT } from './Dock';
import { Column, Row } from './Flow';
import { CaretLeftIcon } from './icons';
import { usePainted } from './painted';
import { Txt } from './Txt';

/** Also from a screen that a link opened with nothing behind it. */
export const goBack = (): void =>
  router.canGoBack() ? router.back() : router.replace(screens.forecast);

const ClearanceContext = createContext(0);

/** The padding of a screen's scrolling content, which keeps its end clear of what floats over it. */
export const useContentPadding = (): ViewStyle => ({
  paddingHorizontal: gap.gutter,
  paddingBottom: use(ClearanceContext) + gap.lg,
});

export interface ScreenProps {
  title: string;
  /** One of the five tabs: it has no way back, and the dock floats over it. */
  tab?: boolean;
  /** An icon button at the end of the title's row, and a second one after it. */
  action?: ReactNode;
  menu?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

function OncePainted({ children }: { children: ReactNode }): ReactNode {
  return usePainted() && children;
}

export function Screen({ title, tab, action, menu, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const t = useT();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, gap.md);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.header}>
        <Row style={styles.side}>
          {!tab && <IconButton icon={CaretLeftIcon} label={t('common.back')} onPress={goBack} />}
        </Row>
        <Txt role="heading" size={tab ? 'title' : 'heading'} centred numberOfLines={2}>
          {title}
        </Txt>
        <Row style={[styles.side, styles.end, !!menu && styles.twoWide]}>
          {action}
          {menu}
        </Row>
      </Row>
      <ClearanceContext value={footer ? 0 : bottom + (tab ? DOCK_HEIGHT : 0)}>
        <View style={styles.body}>{tab ? <OncePainted>{children}</OncePainted> : children}</View>
      </ClearanceContext>
      {footer && <Column style={[styles.footer, { paddingBottom: bottom }]}>{footer}</Column>}
    </KeyboardAvoidingView>
  );
}

/** A screen's content, when it is not a long list. */
export function Scroll({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </ScrollView>
  );
}

/** Search and filters that stay put above a list. */
export function Controls({ children }: { children: ReactNode }): ReactNode {
  return <Column style={useStyles().controls}>{children}</Column>;
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 68, paddingHorizontal: gap.gutter, paddingVertical: gap.sm },
  side: { flex: 1, minWidth: TOUCH },
  twoWide: { minWidth: 2 * TOUCH + gap.sm },
  end: { justifyContent: 'flex-end' },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: gap.md },
  controls: { paddingHorizontal: gap.gutter, paddingBottom: gap.sm },
  footer: {
    paddingHorizontal: gap.gutter,
    paddingTop: gap.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
