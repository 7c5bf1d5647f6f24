import { IconButton, useT } from '../../components';
import { shareDocument } from '../../store/documents/viewer';
import { useAppDispatch } from '../../store/hooks';
import { useOutcomeToast } from '../shared';

/** @param {{ viewer: import('../../store/documents/slice').Viewer, onSpine?: boolean }} props */
export function ShareButton({ viewer, onSpine }) {
  const t = useT();
  const dispatch = useAppDispatch();
  const showOutcome = useOutcomeToast();
  if (viewer.status !== 'ready') return null;
  return (
    <IconButton
      onSpine={onSpine}
      icon="share"
      label={t('documents.share')}
      onPress={async () => showOutcome(await dispatch(shareDocument(viewer)))}
    />
  );
}
