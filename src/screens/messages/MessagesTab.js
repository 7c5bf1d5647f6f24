import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, EmptyState, ErrorState, LoadingState, useFormat, useT } from '../../components';
import { Composer, focusAtEnd } from '../../components/messages/Composer';
import { selectIsOffline } from '../../store/connection/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { retry, sendMessage } from '../../store/messages/queue';
import { selectCursor, selectDraft, selectMessages, selectOutbox } from '../../store/messages/selectors';
import { draftChanged } from '../../store/messages/slice';
import { askForPush } from '../../store/push/register';
import { selectPushPermission } from '../../store/push/slice';
import { CompanyScreen, useAppNavigation, useMembership, useParams, useRefresh, useWide } from '../shared';
import { isDaysAgo, linesOf } from './lines';
import { Thread } from './Thread';
import { useReading } from './useReading';

function NoMessages() {
  const t = useT();
  const { companyId, company } = useMembership();
  const { refresh, refreshing } = useRefresh();
  const isSynced = useAppSelector((state) => selectCursor(state, companyId) !== null);
  const isOffline = useAppSelector(selectIsOffline);
  if (isSynced) {
    const message = t('messages.emptyHelp', { company: company.name });
    return <EmptyState icon="message-square" title={t('messages.empty')} message={message} />;
  }
  if (!isOffline) return <LoadingState />;
  return (
    <ErrorState
      icon="wifi-off"
      tone="warning"
      title={t('messages.unavailable')}
      onRetry={refresh}
      busy={refreshing}
    />
  );
}

function Conversation() {
  const t = useT();
  const format = useFormat();
  const { companyId } = useMembership();
  const messages = useAppSelector((state) => selectMessages(state, companyId));
  const outbox = useAppSelector((state) => selectOutbox(state, companyId));
  const newAfterSeq = useReading(companyId);
  const today = new Date().setHours(12, 0, 0, 0);

  const lines = useMemo(() => {
    /** @param {string | number} at */
    function nameDay(at) {
      if (isDaysAgo(at, today, 0)) return t('messages.today');
      return isDaysAgo(at, today, 1) ? t('messages.yesterday') : format.date(at);
    }
    return linesOf(messages, outbox, { you: t('messages.you'), nameDay, newAfterSeq });
  }, [messages, outbox, newAfterSeq, today, format, t]);

  if (lines.length > 0)
    return <Thread companyId={companyId} lines={lines} hasEarlier={messages[0]?.seq > 1} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
      <NoMessages />
    </ScrollView>
  );
}

/** What most needs the guest's attention, if anything. */
function Prompt() {
  const t = useT();
  const dispatch = useAppDispatch();
  const { companyId } = useMembership();
  const count = useAppSelector(
    (state) => selectOutbox(state, companyId).filter((each) => each.state === 'failed').length,
  );
  // Someone who has just written wants to hear the reply, so that is when to ask.
  const shouldAsk = useAppSelector(
    (state) =>
      selectPushPermission(state) === 'undetermined' &&
      selectMessages(state, companyId).at(-1)?.senderRole === 'guest',
  );
  if (count > 0) {
    const retryAll = { label: t('messages.retryAll'), onPress: () => dispatch(retry(companyId)) };
    return (
      <Banner
        flush
        tone="danger"
        message={t('messages.failed', { count })}
        action={count > 1 ? retryAll : undefined}
      />
    );
  }
  if (!shouldAsk) return null;
  const action = { label: t('account.push.turnOn'), onPress: () => void dispatch(askForPush()) };
  return <Banner flush icon="bell" message={t('messages.notify')} action={action} />;
}

function DraftComposer() {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { companyId, company } = useMembership();
  const draft = useAppSelector((state) => selectDraft(state, companyId));
  const input = useRef(/** @type {import('react-native').TextInput | null} */ (null));
  const { write } = useParams();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!write || !isFocused) return;
    if (input.current) focusAtEnd(input.current, draft.length);
    navigation.setParams({ write: undefined });
  }, [navigation, write, isFocused, draft.length]);

  return (
    <Composer
      inputRef={input}
      label={t('messages.label', { company: company.name })}
      enterSends={useWide()}
      draft={draft}
      onDraft={(text) => dispatch(draftChanged({ companyId, draft: text }))}
      onSend={(body) => dispatch(sendMessage(companyId, body))}
    />
  );
}

export function MessagesTab() {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  // Beside a rail there is no tab bar to keep the composer off the home bar.
  const paddingBottom = useWide() ? bottom : 0;
  return (
    <CompanyScreen title={t('messages.title')} scroll={false} banner={<Prompt />}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <Conversation />
        <View style={{ paddingBottom }}>
          <DraftComposer />
        </View>
      </KeyboardAvoidingView>
    </CompanyScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
