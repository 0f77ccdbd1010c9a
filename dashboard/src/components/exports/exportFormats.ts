import { FEMA_SURVEY_VERSION, formatInteger, LIMITS, type ExportQuery } from '@aftermark/domain';
import type { IconType } from 'react-icons';
import {
  IoCodeSlashOutline,
  IoDocumentsOutline,
  IoDocumentTextOutline,
  IoGridOutline,
  IoHomeOutline,
  IoImagesOutline,
  IoMapOutline,
} from 'react-icons/io5';

interface FormatOption {
  label: string;
  description: string;
  icon: IconType;
  query: Pick<ExportQuery, 'format' | 'layout'>;
}

const FEMA_DESCRIPTION = `Homes only, with the field names of FEMA’s Individual Assistance survey, version ${FEMA_SURVEY_VERSION}. Confirm the version with your state, and fill in its incident number.`;

export const FORMAT_DETAILS = {
  xlsx: {
    label: 'Excel',
    description: 'Every field, with ZIP codes intact.',
    icon: IoGridOutline,
    query: { format: 'xlsx' },
  },
  csv: {
    label: 'CSV',
    description: 'Every field, for another system.',
    icon: IoCodeSlashOutline,
    query: { format: 'csv' },
  },
  pdf: {
    label: 'PDF',
    description: 'Totals and a list to print, by street.',
    icon: IoDocumentTextOutline,
    query: { format: 'pdf' },
  },
  geojson: {
    label: 'GeoJSON',
    description: 'Points for ArcGIS or QGIS.',
    icon: IoMapOutline,
    query: { format: 'geojson' },
  },
  packet: {
    label: 'Evidence packet',
    description: `One PDF with each property’s facts and photos, in street order, for the joint visit with FEMA. Up to ${formatInteger(LIMITS.propertiesPerPacket)} properties and ${formatInteger(LIMITS.photosPerPacket)} photos.`,
    icon: IoDocumentsOutline,
    query: { format: 'pdf', layout: 'packet' },
  },
  zip: {
    label: 'Photos',
    description: `A ZIP of up to ${formatInteger(LIMITS.photosPerArchive)} photos, named by address.`,
    icon: IoImagesOutline,
    query: { format: 'zip' },
  },
  femaCsv: {
    label: 'FEMA CSV',
    description: FEMA_DESCRIPTION,
    icon: IoHomeOutline,
    query: { format: 'csv', layout: 'fema_ia' },
  },
  femaGeoJson: {
    label: 'FEMA GeoJSON',
    description: FEMA_DESCRIPTION,
    icon: IoHomeOutline,
    query: { format: 'geojson', layout: 'fema_ia' },
  },
} satisfies Record<string, FormatOption>;

export type FormatName = keyof typeof FORMAT_DETAILS;

export function getFormatQuery(name: FormatName): FormatOption['query'] {
  return FORMAT_DETAILS[name].query;
}
