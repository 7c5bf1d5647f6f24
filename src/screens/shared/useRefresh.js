import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { IconButton, useT, useTheme } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { syncAll } from '../../store/sync/thunks';
import { CAN_PULL_TO_REFRESH } from './platform';

/** Pull to refresh: give a list `control`, and the spine `button`, which is there only where lists cannot be pulled. */
export function useRefresh() {
  const t = useT();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await dispatch(syncAll());
    setRefreshing(false);
  }

  return {
    refresh,
    refreshing,
    control: CAN_PULL_TO_REFRESH ? (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.sheet}
      />
    ) : undefined,
    button: CAN_PULL_TO_REFRESH ? null : (
      <IconButton onSpine icon="refresh-cw" label={t('common.refresh')} busy={refreshing} onPress={refresh} />
    ),
  };
}
