import { ActionIcon, Anchor, Button, Checkbox, Text, TextInput } from '@mantine/core';
import { Pencil, X } from 'lucide-react';
import { memo, useState } from 'react';
import { PdfPreview } from '../../components/PdfPreview.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { DETAIL_LABELS } from '../../store/documents.js';
import { draftProblems, isEditable } from '../../store/drafts.js';
import { formatBytes, formatNumber, plural } from '../../store/format.js';
import { RecipientPicker } from '../customers/RecipientPicker.jsx';
import { TypeSelect } from './DocumentFields.jsx';
import classes from './DraftTable.module.css';
import { EditDrafts } from './EditDrafts.jsx';

/** @import { Draft, DraftChange, DraftValues } from '../../store/drafts.js' */

/** @param {{ drafts: Draft[], checked: boolean, change: (change: DraftChange) => void }} props `checked` shows what is missing. */
export function DraftTable({ drafts, checked, change }) {
  const [editing, setEditing] = useState(/** @type {Draft[] | null} */ (null));
  const [previewing, setPreviewing] = useState(/** @type {File | null} */ (null));
  const selected = drafts.filter((draft) => draft.selected);
  /** @param {Draft[]} some */
  const idsOf = (some) => some.map(({ id }) => id);

  return (
    <Sheet
      flush
      toolbar={
        <>
          <Checkbox
            flex={1}
            miw="max-content"
            aria-label="Select all"
            label={
              selected.length > 0
                ? `${formatNumber(selected.length)} selected`
                : plural(drafts.length, 'file')
            }
            checked={selected.length === drafts.length}
            indeterminate={selected.length > 0 && selected.length < drafts.length}
            onChange={(event) =>
              change({ kind: 'mark', ids: idsOf(drafts), marks: { selected: event.currentTarget.checked } })
            }
          />
          {selected.length > 0 && (
            <Button
              variant="subtle"
              color="danger"
              onClick={() => change({ kind: 'remove', ids: idsOf(selected) })}
            >
              Remove selected
            </Button>
          )}
          <Button
            variant="default"
            leftSection={<Pencil size={16} />}
            onClick={() => setEditing(selected.length > 0 ? selected : drafts)}
          >
            {selected.length > 0 ? 'Edit selected' : 'Edit all at once'}
          </Button>
        </>
      }
    >
      <div className={`${classes.row} ${classes.head} label`} aria-hidden>
        <span className={classes.title}>Title</span>
        <span className={classes.type}>Type</span>
        <span className={classes.recipients}>Recipients</span>
      </div>
      {drafts.map((draft) => (
        <DraftRow
          key={draft.id}
          draft={draft}
          checked={checked}
          change={change}
          onEdit={setEditing}
          onPreview={setPreviewing}
        />
      ))}
      {editing && (
        <EditDrafts
          drafts={editing}
          onApply={(values) => change({ kind: 'edit', ids: idsOf(editing), values })}
          onClose={() => setEditing(null)}
        />
      )}
      {previewing && (
        <PdfPreview title={previewing.name} source={previewing} onClose={() => setPreviewing(null)} />
      )}
    </Sheet>
  );
}

/** Memoised, so that a keystroke redraws one row out of forty. */
const DraftRow = memo(
  /** @param {{ draft: Draft, checked: boolean, change: (change: DraftChange) => void, onEdit: (drafts: Draft[]) => void, onPreview: (file: File) => void }} props */
  function DraftRow({ draft, checked, change, onEdit, onPreview }) {
    const { id, file, values, selected, refusal, failure } = draft;
    const problems = checked && !refusal ? draftProblems(values) : {};
    /** @param {Partial<DraftValues>} edited */
    const edit = (edited) => change({ kind: 'edit', ids: [id], values: edited });
    const details = DETAIL_LABELS.filter(([name]) => values[name]).map(
      ([name, label]) => ` · ${label}: ${values[name]}`,
    );
    const locked = !isEditable(draft);
    const edge = refusal ? 'danger' : values.type;

    return (
      <div
        role="group"
        aria-label={file.name}
        className={classes.row}
        data-selected={selected || undefined}
        style={edge ? { boxShadow: `inset 4px 0 var(--${edge})` } : undefined}
      >
        <label className={classes.select}>
          <Checkbox
            aria-label="Select"
            checked={selected}
            onChange={(event) =>
              change({ kind: 'mark', ids: [id], marks: { selected: event.currentTarget.checked } })
            }
          />
        </label>
        {refusal ? (
          <Text className={classes.refusal} size="sm" c="danger" fw={600}>
            {refusal}
          </Text>
        ) : (
          <>
            <TextInput
              className={classes.title}
              aria-label="Title"
              value={values.title}
              error={problems.title}
              disabled={locked}
              onChange={(event) => edit({ title: event.currentTarget.value })}
            />
            <TypeSelect
              className={classes.type}
              aria-label="Type"
              blank="Choose a type"
              value={values.type}
              error={problems.type}
              disabled={locked}
              onChange={(event) => edit({ type: event.currentTarget.value })}
            />
            <RecipientPicker
              className={classes.recipients}
              aria-label="Recipients"
              value={values.recipients}
              error={problems.recipients}
              readOnly={locked}
              onChange={(recipients) => edit({ recipients })}
            />
          </>
        )}
        <Text className={classes.file} size="xs" c="dimmed">
          <Anchor component="button" ta="left" title="Preview" onClick={() => onPreview(file)}>
            {file.name}
          </Anchor>{' '}
          · {formatBytes(file.size)}
          {details}
          {!refusal && failure && (
            <Text span display="block" size="sm" c="danger" fw={600} mt={2}>
              {failure}
            </Text>
          )}
        </Text>
        <div className={classes.actions}>
          {!locked && (
            <Button variant="subtle" px="xs" onClick={() => onEdit([draft])}>
              Details
            </Button>
          )}
          <ActionIcon
            aria-label="Remove"
            title="Remove"
            onClick={() => change({ kind: 'remove', ids: [id] })}
          >
            <X size={20} />
          </ActionIcon>
        </div>
      </div>
    );
  },
);
