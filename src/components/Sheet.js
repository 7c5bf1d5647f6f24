import { Children, isValidElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

/**
 * A flat sheet with a rule between its children, or, when `padded`, with space around and between them.
 * @param {{ title?: string, note?: string, padded?: boolean } & import('react-native').ViewProps} props
 */
export function Sheet({ title, note, padded, children, style, ...rest }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <Text variant="label" color="muted" level={2}>
          {title}
        </Text>
      )}
      <View style={[styles.sheet, padded && styles.padded, style]} {...rest}>
        {padded ? (
          children
        ) : (
          // Each row's rule is above it, and the first is tucked under the sheet's own edge.
          <View style={styles.rows}>
            {Children.toArray(children).map((child, index) => (
              <View key={isValidElement(child) ? child.key : index} style={styles.ruled}>
                {child}
              </View>
            ))}
          </View>
        )}
      </View>
      {Boolean(note) && (
        <Text variant="detail" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: space.sm },
  sheet: {
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.corner,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.lg },
  rows: { marginTop: -1 },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
}));
