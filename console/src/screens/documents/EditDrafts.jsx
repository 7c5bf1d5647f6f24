import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { Details } from '@shared-compliance/contract/host/documents';
import { FormDialog } from '../../components/Form.jsx';
import { detailValues } from '../../store/documents.js';
import { plural } from '../../store/format.js';
import { problemsOf, withoutBlanks } from '../../store/forms.js';
import { RecipientPicker } from '../customers/RecipientPicker.jsx';
import { DetailFields, TypeSelect } from './DocumentFields.jsx';

/** @import { Draft, DraftValues } from '../../store/drafts.js' */

/**
 * Edits one draft in full, or sets the filled-in fields on several.
 * @param {{ drafts: Draft[], onApply: (values: Partial<DraftValues>) => void, onClose: () => void }} props
 */
export function EditDrafts({ drafts, onApply, onClose }) {
  const only = drafts.length === 1 ? drafts[0].values : undefined;
  const form = useForm({
    initialValues: { ...detailValues(only), type: only?.type ?? '', recipients: only?.recipients ?? [] },
    validate: (values) => problemsOf(Details, withoutBlanks(Details, values)),
  });
  const submit = form.onSubmit((values) => {
    onApply(Object.fromEntries(Object.entries(values).filter(([, value]) => only || value.length > 0)));
    onClose();
  });

  return (
    <FormDialog
      title={only ? drafts[0].file.name : `Edit ${plural(drafts.length, 'document')}`}
      size={560}
      form={{ submit, saving: false, dirty: form.isDirty() }}
      submitLabel={only ? 'Apply' : `Apply to ${plural(drafts.length, 'document')}`}
      onClose={onClose}
    >
      {!only && (
        <Text size="sm" c="dimmed">
          What you fill in replaces that field on each. What you leave empty stays as it is.
        </Text>
      )}
      <TypeSelect
        label="Type"
        blank={only ? undefined : 'Leave as it is'}
        data-autofocus
        {...form.getInputProps('type')}
      />
      <RecipientPicker label="Recipients" {...form.getInputProps('recipients')} />
      <Text className="label" mt="xs" mb={-8}>
        Compliance details, all optional
      </Text>
      <DetailFields field={form.getInputProps} />
    </FormDialog>
  );
}
