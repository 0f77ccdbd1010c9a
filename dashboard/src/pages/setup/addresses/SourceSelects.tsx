import {
  createKeyedRecord,
  formatCount,
  type AddressImportOptions,
  type AddressPreview,
  type CoordinateSystemChoice,
} from '@aftermark/domain';
import { Group, NativeSelect, Select, type ComboboxItem } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { EncodingSelect } from '../../../components/EncodingSelect';
import { changeOptions } from './addressImportStore';

function toLayerItem({
  name,
  geometryType,
  rowCount,
}: AddressPreview['layers'][number]): ComboboxItem {
  const label =
    rowCount === null ? name : `${name} (${formatCount(rowCount, geometryType ?? 'row')})`;
  return { value: name, label, disabled: geometryType === 'line' };
}

function CoordinateSystemSelect({
  systems,
  crs,
}: {
  systems: CoordinateSystemChoice[];
  crs?: string;
}): ReactNode {
  const [searchText, setSearchText] = useState('');
  const typedCode = /^(?:EPSG:? ?)?(\d{4,6})$/i.exec(searchText.trim())?.[1];
  const unlistedCodes = [...new Set([crs, typedCode && `EPSG:${typedCode}`])].filter(
    (code): code is string => Boolean(code) && !systems.some(system => system.crs === code),
  );
  const listItems = (isSuggested: boolean): ComboboxItem[] =>
    systems
      .filter(system => system.isSuggested === isSuggested)
      .map(system => ({ value: system.crs, label: `${system.name} · ${system.crs}` }));
  return (
    <Select
      label="Coordinate system"
      placeholder="Search, or type an EPSG code"
      nothingFoundMessage="Ask your GIS office for the EPSG code."
      flex="2 1 22rem"
      maw="34rem"
      searchable
      allowDeselect={false}
      data={[
        { group: 'Fits your county', items: listItems(true) },
        { group: 'Other systems', items: [...unlistedCodes, ...listItems(false)] },
      ]}
      value={crs ?? null}
      onSearchChange={setSearchText}
      onChange={value => changeOptions({ crs: value ?? undefined })}
    />
  );
}

interface SourceSelectsProps {
  preview: AddressPreview | undefined;
  options: AddressImportOptions;
}

/** How to read the file: its layer, its coordinate system and its encoding. */
export function SourceSelects({ preview, options }: SourceSelectsProps): ReactNode {
  const { layers = [], coordinateSystems = [] } = preview ?? {};

  /** Columns and a coordinate system are chosen for one layer. */
  function changeLayer(layer: string): void {
    const clearedOptions = createKeyedRecord(Object.keys(options), () => undefined);
    changeOptions({ ...clearedOptions, encoding: options.encoding, mode: options.mode, layer });
  }

  return (
    <Group align="flex-end">
      {layers.length > 1 && (
        <NativeSelect
          label="Layer or sheet"
          flex="1 1 14rem"
          maw="24rem"
          data={[{ value: '', label: 'Choose…', disabled: true }, ...layers.map(toLayerItem)]}
          value={options.layer ?? ''}
          onChange={event => changeLayer(event.currentTarget.value)}
        />
      )}
      {coordinateSystems.length > 0 && (
        <CoordinateSystemSelect systems={coordinateSystems} crs={options.crs} />
      )}
      <EncodingSelect value={options.encoding} onChange={encoding => changeOptions({ encoding })} />
    </Group>
  );
}
