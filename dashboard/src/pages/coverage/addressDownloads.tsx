import {
  getLocalTimeZone,
  LIMITS,
  sumNumbers,
  type AddressExportFormat,
  type AddressFilters,
  type AreaCoverage,
} from '@aftermark/domain';
import { Button, Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDownloadOutline, IoPrintOutline } from 'react-icons/io5';
import { useApiClient } from '../../api/ApiContext';
import { getErrorMessage, showWarning } from '../../api/feedback';
import { useDownload } from '../../components/exports/useDownload';
import { useIncident } from '../../incident/IncidentContext';

export function useAddressDownload(): (
  format: AddressExportFormat,
  filters: AddressFilters,
) => void {
  const client = useApiClient();
  const downloadUrl = useDownload();
  const params = { id: useIncident().id };
  return (format, filters) => {
    const query = { ...filters, format, timeZone: getLocalTimeZone() };
    downloadUrl(client.getUrl('exportCoverageAddresses', { params, query })).catch(error =>
      showWarning(getErrorMessage(error)),
    );
  };
}

function isPrintable(addressCount: number): boolean {
  return addressCount > 0 && addressCount <= LIMITS.pointsPerArea;
}

export function PrintSheetsButton({ areas }: { areas: AreaCoverage[] }): ReactNode {
  const downloadAddresses = useAddressDownload();
  const addressCount = sumNumbers(areas.map(area => area.addressCount));
  const options =
    areas.length > 1 ? [{ id: 'any', name: 'All areas', addressCount }, ...areas] : areas;
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button variant="default" leftSection={<IoPrintOutline />}>
          Print street sheets
        </Button>
      </Menu.Target>
      <Menu.Dropdown mah="60vh" style={{ overflowY: 'auto' }}>
        {options.map(option => (
          <Menu.Item
            key={option.id}
            disabled={!isPrintable(option.addressCount)}
            onClick={() => downloadAddresses('pdf', { areaId: option.id })}
          >
            {option.name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

interface ExportAddressesButtonProps {
  filters: AddressFilters;
  addressCount: number;
}

export function ExportAddressesButton({
  filters,
  addressCount,
}: ExportAddressesButtonProps): ReactNode {
  const downloadAddresses = useAddressDownload();
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button variant="default" leftSection={<IoDownloadOutline />} disabled={addressCount === 0}>
          Export
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item onClick={() => downloadAddresses('xlsx', filters)}>Excel workbook</Menu.Item>
        <Menu.Item onClick={() => downloadAddresses('csv', filters)}>CSV</Menu.Item>
        <Menu.Item
          disabled={!isPrintable(addressCount)}
          onClick={() => downloadAddresses('pdf', filters)}
        >
          Street sheets to fill in{!isPrintable(addressCount) && ' (too many addresses)'}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
