import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

/**
 * A modal sheet, shown for as long as it is rendered. `Alert` would do nothing in a browser.
 * @param {{ title: string, onClose: () => void, children?: import('react').ReactNode,
 *   actions: import('react').ReactNode }} props Escape and Android's back button call `onClose`.
 */
export function Dialog({ title, onClose, children, actions }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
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
              <View style={styles.actions}>{actions}</View>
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.md,
  },
}));
