import { Button, Textarea } from '@mantine/core';
import { getHotkeyHandler, randomId } from '@mantine/hooks';
import { MessageBody, postMessage } from '@shared-compliance/contract/messages';
import { Send } from 'lucide-react';
import { useRef, useState } from 'react';
import { LeaveGuard } from '../../components/LeaveGuard.jsx';
import { useAction } from '../../store/queries.js';
import classes from './Inbox.module.css';

/** Sending an unchanged draft again reuses its clientId, so a lost answer cannot double it. @param {string} text */
const draftOf = (text) => ({ text, clientId: randomId(`${Date.now()}-`), problem: '' });

/** @param {{ id: string, name: string }} props */
export function Reply({ id, name }) {
  const [draft, setDraft] = useState(() => draftOf(''));
  const input = useRef(/** @type {HTMLTextAreaElement | null} */ (null));
  const reply = useAction(postMessage, { inline: true, onDone: () => setDraft(draftOf('')) });

  function send() {
    if (reply.isPending) return;
    // The button is disabled while it sends, which would drop the focus.
    input.current?.focus();
    const { data: body, error } = MessageBody.safeParse(draft.text);
    if (error) setDraft({ ...draft, problem: `A message ${error.issues[0].message}.` });
    else reply.mutate({ params: { id }, body: { body, clientId: draft.clientId } });
  }

  return (
    <form
      className={classes.reply}
      onSubmit={(event) => {
        event.preventDefault();
        send();
      }}
    >
      <Textarea
        ref={input}
        aria-label={`Message to ${name}`}
        placeholder="Write a message"
        autosize
        minRows={2}
        maxRows={8}
        value={draft.text}
        readOnly={reply.isPending}
        error={draft.problem || reply.error?.message}
        errorProps={{ role: 'alert' }}
        onChange={(event) => {
          setDraft(draftOf(event.currentTarget.value));
          reply.reset();
        }}
        onKeyDown={getHotkeyHandler([['mod+Enter', send]])}
      />
      <Button type="submit" title="Ctrl+Enter" leftSection={<Send size={16} />} loading={reply.isPending}>
        Send
      </Button>
      <LeaveGuard when={draft.text.trim() !== ''}>Your message to {name} has not been sent.</LeaveGuard>
    </form>
  );
}
