import { StyleSheet, View } from 'react-native';
import { Button, space, Text, useT } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { useSignOut } from '../shared/useSignOut';

/** Says which address is signed in, since the wrong one is the usual reason for a missing company. */
export function SignOutButton() {
  const t = useT();
  const email = useAppSelector((state) => selectUser(state)?.email ?? '');
  const signOut = useSignOut();
  return (
    <View style={styles.place}>
      <Text variant="detail" color="muted" style={styles.who}>
        {t('companies.signedInAs', { email })}
      </Text>
      <Button variant="quiet" icon="log-out" label={t('settings.signOut')} onPress={signOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', gap: space.xs },
  who: { maxWidth: '100%', textAlign: 'center' },
});
