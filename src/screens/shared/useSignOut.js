import { useConfirm, useT } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session/end';

/** Gives a function that signs out, and asks first if that would lose unsent messages. */
export function useSignOut() {
  const t = useT();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  return async () => {
    if ((await dispatch(signOut())).ok) return;
    const agreed = await confirm({
      title: t('settings.unsent.title'),
      message: t('settings.unsent.message'),
      confirmLabel: t('settings.unsent.confirm'),
      danger: true,
    });
    if (agreed) await dispatch(signOut({ discardUnsent: true }));
  };
}
