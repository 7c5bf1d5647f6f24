import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

/**
 * @typedef {object} RowLook
 * @property {string} title
 * @property {string} [detail]
 * @property {import('./Icon').IconName} [icon]
 * @property {import('react').ReactNode} [leading] Instead of an icon.
 * @property {import('react').ReactNode} [trailing] A chevron by default, on a row that can be pressed.
 * @property {import('react').ReactNode} [children] Shown under the detail, such as badges.
 * @property {boolean} [danger]
 */

/**
 * One line of a sheet.
 * @param {RowLook & Omit<import('./Touchable').TouchableProps, 'children'>} props
 */
export function Row({ title, detail, icon, leading, trailing, children, danger, style, ...touch }) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={danger ? 'danger' : 'accent'} /> : leading}
      <View style={styles.text}>
        <Text color={danger ? 'danger' : 'ink'} weight={detail || children ? 'semibold' : undefined}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing === undefined && touch.onPress ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  return touch.onPress ? (
    <Touchable style={[styles.row, style]} {...touch}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1, gap: 2 },
});
