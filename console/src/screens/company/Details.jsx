import { Button, FileButton, Group, Input, SimpleGrid, TextInput } from '@mantine/core';
import { LOGO_TYPES, removeLogo, setLogo, updateCompany } from '@shared-compliance/contract/host/company';
import { LOGO_MAX_BYTES } from '@shared-compliance/contract/limits';
import { useRef, useState } from 'react';
import { CompanyMark } from '../../components/CompanyMark.jsx';
import { Form } from '../../components/Form.jsx';
import { LeaveGuard } from '../../components/LeaveGuard.jsx';
import { TimeZoneSelect } from '../../components/TimeZoneSelect.jsx';
import { useCompany } from '../../store/company.js';
import { formatBytes } from '../../store/format.js';
import { useRouteForm } from '../../store/forms.js';
import { useAction } from '../../store/queries.js';

export function Details() {
  const { company, params } = useCompany();
  const save = useRouteForm(updateCompany, {
    params,
    initialValues: { name: company.name, timeZone: company.timeZone },
    changesOnly: true,
    done: 'Company saved.',
    onDone({ name, timeZone }) {
      save.form.setInitialValues({ name, timeZone });
      save.form.reset();
    },
  });
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} spacing={48} verticalSpacing="lg" p={{ base: 'md', sm: 'lg' }}>
      <Form form={save} submitLabel="Save">
        <TextInput
          label="Company name"
          description="Published documents keep the name that they were issued under."
          {...save.field('name')}
        />
        <TimeZoneSelect
          description="Dates and times in this console use it, as do sites that have none of their own."
          {...save.field('timeZone')}
        />
      </Form>
      <Logo />
      <LeaveGuard when={save.dirty} />
    </SimpleGrid>
  );
}

function Logo() {
  const { company, params } = useCompany();
  const upload = useAction(setLogo, { inline: true, done: 'Logo saved.' });
  const remove = useAction(removeLogo, { done: 'Logo removed.' });
  const [tooLarge, setTooLarge] = useState(false);
  const clearChoice = useRef(() => {});
  const limit = formatBytes(LOGO_MAX_BYTES);

  /** @param {File | null} file */
  function choose(file) {
    if (!file) return;
    // Otherwise choosing the same file again would do nothing.
    clearChoice.current();
    setTooLarge(file.size > LOGO_MAX_BYTES);
    if (file.size <= LOGO_MAX_BYTES) upload.mutate({ params, file });
  }

  return (
    <Input.Wrapper
      label="Logo"
      labelElement="div"
      description={`PNG, JPEG or WebP, up to ${limit}. A square one fits best.`}
      error={tooLarge ? `A logo can be at most ${limit}.` : upload.error?.message}
      errorProps={{ role: 'alert' }}
    >
      <Group gap="xs" mb="xs">
        <CompanyMark company={company} size={72} />
        <FileButton
          accept={LOGO_TYPES.join(',')}
          resetRef={clearChoice}
          inputProps={{ 'aria-label': 'Logo file' }}
          onChange={choose}
        >
          {(props) => (
            <Button variant="default" ml="xs" loading={upload.isPending} {...props}>
              {company.logoUrl ? 'Replace logo' : 'Upload logo'}
            </Button>
          )}
        </FileButton>
        {company.logoUrl && (
          <Button
            variant="subtle"
            color="danger"
            loading={remove.isPending}
            onClick={() => remove.mutate({ params })}
          >
            Remove
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
