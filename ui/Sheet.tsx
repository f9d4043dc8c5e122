/** The app's one modal, as a sheet from the bottom or over the whole screen. */
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../state/preferences';
import { LookContext, SCRIM, WIDEST_PHONE, corner, gap, themed } from '../theme';
import { IconButton } from './Button';
import { Direction } from './Direction';
import { Row } from './Flow';
import { XIcon } from './icons';
import { Txt } from './Txt';

interface Props {
  open: boolean;
  title: string;
  onClose(): void;
  /** Called once it has left the screen. iOS presents nothing else until then. */
  onGone?(): void;
  /** `tall` keeps its height while a search changes its content. `full` is dark, and does not scroll. */
  size?: 'fit' | 'tall' | 'full';
  /** Stays above the scrolling content. */
  top?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  open,
  title,
  onClose,
  onGone,
  size = 'fit',
  top,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const insets = useSafeAreaInsets();
  const ms = useReducedMotion() ? 1 : 220;
  const header = (
    <Row style={styles.header}>
      <Txt role="heading" size="heading" grow written={size === 'full'}>
        {title}
      </Txt>
      <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
    </Row>
  );

  return (
    <Modal
      isVisible={open}
      aria-label={title}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      onModalHide={onGone}
      animationInTiming={ms}
      animationOutTiming={ms}
      backdropTransitionInTiming={ms}
      backdropTransitionOutTiming={ms}
      backdropOpacity={size === 'full' ? 1 : 0.55}
      style={styles.modal}
    >
      {/* The modal's own `avoidKeyboard` does nothing on Android. */}
      <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
        <Direction
          style={[
            styles.sheet,
            styles[size],
            { marginTop: insets.top + gap.gutter, paddingBottom: insets.bottom },
          ]}
        >
          {size === 'full' ? (
            <LookContext value="dark">
              {header}
              <GestureHandlerRootView>{children}</GestureHandlerRootView>
            </LookContext>
          ) : (
            <>
              {header}
              {top && <View style={styles.top}>{top}</View>}
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            </>
          )}
        </Direction>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  modal: { margin: 0 },
  aboveKeyboard: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: SCRIM },
  sheet: {
    width: '100%',
    maxWidth: WIDEST_PHONE,
    alignSelf: 'center',
    backgroundColor: colors.panel,
    borderTopStartRadius: corner.panel,
    borderTopEndRadius: corner.panel,
  },
  fit: { flexShrink: 1 },
  tall: { flex: 1 },
  full: { flex: 1, backgroundColor: SCRIM },
  header: { padding: gap.gutter, paddingBottom: gap.sm },
  top: { paddingHorizontal: gap.gutter },
  content: { gap: gap.md, padding: gap.gutter, paddingTop: gap.sm },
}));
