import { Anchor, NumberInput, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { readCoordinates } from '@shared-compliance/contract/host/site-coordinates';
import { addSite, changeSite, DEFAULT_RADIUS_M } from '@shared-compliance/contract/host/sites';
import { FormDialog } from '../../components/Form.jsx';
import { Notice } from '../../components/States.jsx';
import { TimeZoneSelect } from '../../components/TimeZoneSelect.jsx';
import { useCompany } from '../../store/company.js';
import { plural } from '../../store/format.js';
import { useRouteForm } from '../../store/forms.js';
import { coordinatesOf, mapUrlOf } from '../../store/visits.js';

/** @import { Site } from '@shared-compliance/contract/host/sites' */

/** Adds a site, or changes the one given. @param {{ site?: Site, onSaved?: (site: Site) => void, onClose: () => void }} props */
export function SiteDialog({ site, onSaved, onClose }) {
  const { company, params } = useCompany();
  const save = useRouteForm(site ? changeSite : addSite, {
    params: site ? { id: site.id } : params,
    initialValues: {
      siteName: site?.siteName ?? '',
      coordinates: site ? coordinatesOf(site) : '',
      timeZone: site?.timeZone ?? company.timeZone,
      geofenceRadiusM: site?.geofenceRadiusM ?? DEFAULT_RADIUS_M,
      siteAddress: site?.siteAddress ?? '',
      siteNotes: site?.siteNotes ?? '',
      siteRules: site?.siteRules ?? '',
      beaconUuid: site?.beaconUuid ?? '',
    },
    toInput({ coordinates, beaconUuid, ...fields }) {
      const read = readCoordinates(coordinates);
      // Unreadable coordinates are reported once, by `check`, beside the one input that they have.
      const position = 'problem' in read ? { siteLat: 0, siteLng: 0 } : read;
      return { ...fields, ...position, beaconUuid: beaconUuid.trim() };
    },
    check({ coordinates }) {
      const read = readCoordinates(coordinates);
      return { coordinates: 'problem' in read ? `The coordinates ${read.problem}.` : null };
    },
    done: site ? 'Site changed.' : 'Site added.',
    onDone(saved) {
      onSaved?.(saved);
      onClose();
    },
  });
  const { field } = save;
  const position = readCoordinates(save.form.values.coordinates);

  return (
    <FormDialog
      title={site ? 'Change site' : 'Add a site'}
      size={600}
      form={save}
      submitLabel="Save site"
      onClose={onClose}
    >
      <TextInput label="Site name" data-autofocus {...field('siteName')} />
      <div>
        <TextInput
          label="Coordinates"
          description="Paste them, or the link of a pin, from a map app. Choose the gate."
          {...field('coordinates')}
        />
        {'siteLat' in position && (
          <Anchor size="sm" href={mapUrlOf(position)} target="_blank" rel="noreferrer">
            Check {coordinatesOf(position)} on a map
          </Anchor>
        )}
      </div>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TimeZoneSelect {...field('timeZone')} />
        <NumberInput
          label="Arrival radius in metres"
          hideControls
          allowDecimal={false}
          allowNegative={false}
          {...field('geofenceRadiusM')}
        />
      </SimpleGrid>
      <Textarea label="Address (optional)" rows={2} {...field('siteAddress')} />
      <Textarea
        label="Getting in (optional)"
        description="Which gate, where to park."
        rows={2}
        {...field('siteNotes')}
      />
      <Textarea
        label="Site rules (optional)"
        description="Guests acknowledge them before their pass can be switched on."
        rows={3}
        resize="vertical"
        {...field('siteRules')}
      />
      <TextInput
        label="Beacon (optional)"
        description="The 128-bit service UUID that a Bluetooth beacon at the gate advertises. An iBeacon is not seen."
        spellCheck={false}
        {...field('beaconUuid')}
      />
      {site && site.upcomingVisits > 0 && (
        <Notice>
          The change also applies to {plural(site.upcomingVisits, 'upcoming visit')}, whose guests will be
          told.
        </Notice>
      )}
    </FormDialog>
  );
}
