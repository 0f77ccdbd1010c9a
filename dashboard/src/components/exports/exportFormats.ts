import { formatInteger, LIMITS, type ExportFormat } from '@aftermark/domain';
import type { IconType } from 'react-icons';
import {
  IoCodeSlashOutline,
  IoDocumentTextOutline,
  IoGridOutline,
  IoImagesOutline,
  IoMapOutline,
} from 'react-icons/io5';

export const FORMAT_DETAILS: Record<
  ExportFormat,
  { label: string; description: string; icon: IconType }
> = {
  xlsx: { label: 'Excel', description: 'Every field, with ZIP codes intact', icon: IoGridOutline },
  csv: { label: 'CSV', description: 'Every field, for another system', icon: IoCodeSlashOutline },
  pdf: { label: 'PDF', description: 'A list to print, by street', icon: IoDocumentTextOutline },
  geojson: { label: 'GeoJSON', description: 'Points for ArcGIS or QGIS', icon: IoMapOutline },
  zip: {
    label: 'Photos',
    description: `A ZIP of up to ${formatInteger(LIMITS.photosPerArchive)}, named by address`,
    icon: IoImagesOutline,
  },
};
