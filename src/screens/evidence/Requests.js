import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  COLUMN_WIDTH,
  EmptyState,
  ErrorState,
  LoadingState,
  OrderedCell,
  Row,
  Sheet,
  space,
  Text,
  useConfirm,
  useFormat,
  useT,
  useToast,
} from '../../components';
import { selectIsOffline } from '../../store/connection/selectors';
import { useEvidence } from '../../store/evidence/hooks';
import { takeBackRequest } from '../../store/evidence/requests';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CompanyScreen, useGo, useMembership, useOutcomeToast, useRefresh } from '../shared';

const TONES = /** @type {const} */ ({
  open: 'accent',
  fulfilled: 'success',
  declined: 'danger',
  cancelled: 'neutral',
});

/** @param {{ request: import('@shared-compliance/contract/requests').DocumentRequest }} props */
function RequestRow({ request }) {
  const t = useT();
  const format = useFormat();
  const go = useGo();
  const confirm = useConfirm();
  const toast = useToast();
  const showOutcome = useOutcomeToast();
  const dispatch = useAppDispatch();
  const { type, title, note, renewsId, status, createdAt, closedAt, documentId, declineReason } = request;

  async function takeBack() {
    const agreed = await confirm({
      title: t('evidence.requests.cancelAsk'),
      message: title,
      confirmLabel: t('evidence.requests.cancel'),
      cancelLabel: t('evidence.requests.keep'),
      danger: true,
    });
    if (!agreed) return;
    const outcome = await dispatch(takeBackRequest(request));
    if (!outcome.ok && outcome.code === 'conflict') toast(t('evidence.requests.answered'));
    else showOutcome(outcome);
  }

  return (
    <Row edge={type} title={title} onPress={documentId ? () => go('Document', { documentId }) : undefined}>
      <Text variant="label" color={type}>
        {t(`documents.type.${type}`)}
      </Text>
      <Text variant="detail" color="muted" tabular>
        {t(renewsId ? 'evidence.requests.renewalOn' : 'evidence.requests.askedOn', {
          date: format.date(createdAt),
        })}
      </Text>
      {note !== '' && <Text variant="detail">{note}</Text>}
      <View style={styles.state}>
        <View>
          <Badge
            tone={TONES[status]}
            label={t(`evidence.requests.status.${status}`, { date: format.date(closedAt ?? createdAt) })}
          />
        </View>
        {status === 'open' && (
          <Button compact variant="quiet" label={t('evidence.requests.cancel')} onPress={takeBack} />
        )}
      </View>
      {declineReason !== null && (
        <Text variant="detail">{t('evidence.reason', { reason: declineReason })}</Text>
      )}
    </Row>
  );
}

export function Requests() {
  const t = useT();
  const go = useGo();
  const refresh = useRefresh();
  const isOffline = useAppSelector(selectIsOffline);
  const requests = useEvidence(useMembership().companyId, 'requests');
  return (
    <CompanyScreen
      scroll={!requests?.length}
      title={t('evidence.requests.title')}
      actions={refresh.button}
      refreshControl={refresh.control}
      footer={<Button icon="plus" label={t('evidence.ask.title')} onPress={() => go('NewRequest')} />}
    >
      {!requests ? (
        isOffline ? (
          <ErrorState icon="wifi-off" onRetry={refresh.refresh} busy={refresh.refreshing} />
        ) : (
          <LoadingState />
        )
      ) : requests.length === 0 ? (
        <EmptyState title={t('evidence.requests.empty')} message={t('evidence.requests.emptyHelp')} />
      ) : (
        <FlashList
          tabIndex={0}
          data={requests}
          CellRendererComponent={OrderedCell}
          keyExtractor={({ id }) => id}
          // Holding the first row in place would hide a new request above it.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refresh.control}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <View style={styles.column}>
              <Sheet>
                <RequestRow request={item} />
              </Sheet>
            </View>
          )}
        />
      )}
    </CompanyScreen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * space.lg,
    alignSelf: 'center',
    paddingBottom: space.sm,
  },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: space.xs,
  },
});
