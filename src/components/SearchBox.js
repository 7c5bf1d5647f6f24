import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { useT } from './intl';
import { space, TARGET } from './theme';

/** @param {{ label: string, value: string, onChange: (value: string) => void }} props */
export function SearchBox({ label, value, onChange }) {
  const t = useT();
  return (
    <View style={styles.box}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.clearable]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} />
      </View>
      {value !== '' && (
        <IconButton
          icon="x"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { minHeight: TARGET, paddingLeft: 38 },
  clearable: { paddingRight: TARGET },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
