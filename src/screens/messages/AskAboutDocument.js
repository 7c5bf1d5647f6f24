import { Row, useT } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { topicStarted } from '../../store/messages/slice';
import { useGo } from '../shared';

/** @param {import('../navigation/feature').ForDocument} props */
export function AskAboutDocument({ document: { companyId, title, version } }) {
  const t = useT();
  const go = useGo();
  const dispatch = useAppDispatch();
  return (
    <Row
      icon="message-square"
      title={t('messages.ask')}
      onPress={() => {
        dispatch(topicStarted({ companyId, opening: t('messages.about', { title, version }) }));
        go('Messages', { write: 'now' });
      }}
    />
  );
}
