import { Select } from '@mantine/core';

const ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')];

/** @param {import('@mantine/core').SelectProps} props */
export function TimeZoneSelect(props) {
  // The stored zone may be an alias that this browser does not list.
  const zones = [...new Set(props.value ? [...ZONES, props.value] : ZONES)];
  return (
    <Select
      label="Time zone"
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      nothingFoundMessage="No such zone. Try the nearest large city."
      data={zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}
