import { useWindowDimensions } from 'react-native';
import { Button, IconButton, useConfirm, useT } from '../../components';
import { selectIsOffline } from '../../store/connection/selectors';
import { saveDocument, unsaveDocument } from '../../store/documents/save';
import { selectSaveProgress } from '../../store/documents/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useOutcomeToast } from '../shared';

/** With larger text the words would push the viewer's tabs out of sight. */
const WORDS_UP_TO_SCALE = 1.2;

/** @param {{ companyId: string, documentId: string, isSaved: boolean }} props */
export function SaveButton({ companyId, documentId, isSaved }) {
  const t = useT();
  const { fontScale } = useWindowDimensions();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const showOutcome = useOutcomeToast();
  const isOffline = useAppSelector(selectIsOffline);
  const isSaving = useAppSelector((state) => selectSaveProgress(state, companyId, documentId) !== null);

  async function remove() {
    const agreed = await confirm({
      title: t('documents.unsave.title'),
      message: t(isOffline ? 'documents.unsave.messageOffline' : 'documents.unsave.message'),
      confirmLabel: t('documents.unsave.confirm'),
      danger: true,
    });
    if (agreed) await dispatch(unsaveDocument({ companyId, documentId }));
  }
  const save = async () =>
    showOutcome(await dispatch(saveDocument({ companyId, documentId })), t('documents.saved'));

  const action = /** @type {const} */ ({
    icon: isSaved ? 'check-circle' : 'download',
    label: t(isSaved ? 'documents.badge.saved' : 'documents.save'),
    busy: isSaving,
    onPress: isSaved ? remove : save,
  });
  return fontScale > WORDS_UP_TO_SCALE ? (
    <IconButton {...action} />
  ) : (
    <Button compact variant="quiet" {...action} />
  );
}
