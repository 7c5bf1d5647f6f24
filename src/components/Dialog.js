import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

/** Below this width two buttons may not fit on a line, so they stack with the main one on top. */
const SIDE_BY_SIDE_FROM = 480;

/**
 * A modal sheet, shown for as long as it is rendered. `Alert` would do nothing in a browser.
 * @param {{ title: string, onClose: () => void, children?: import('react').ReactNode,
 *   actions: import('react').ReactNode }} props Escape and Android's back button call `onClose`.
 */
export function Dialog({ title, onClose, children, actions }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < SIDE_BY_SIDE_FROM * fontScale;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.place, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}>
          <View style={styles.dialog} onAccessibilityEscape={onClose}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {children}
              <View style={[styles.actions, isStacked ? styles.stacked : styles.sideBySide]}>{actions}</View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  place: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.corner,
  },
  content: { gap: space.md, padding: space.xl },
  actions: { gap: space.sm, marginTop: space.md },
  stacked: { flexDirection: 'column-reverse' },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
