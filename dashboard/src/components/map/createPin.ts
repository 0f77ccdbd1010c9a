import { DESIGNATION_COLORS, type Designation, type Position } from '@aftermark/domain';
import { DivIcon, Marker } from 'leaflet';
import { getCssColor } from '../../theme/mantineTheme';
import classes from './MapFrame.module.css';

const PIN_SIZE_PX = 28;

export interface PinDescription extends Position {
  /** `null` for an address without a record. */
  designation: Designation | null;
  label: string;
}

export function getPinStyle(designation: Designation | null): {
  background: string;
  color: string;
} {
  if (!designation) return { background: getCssColor('mutedText'), color: getCssColor('page') };
  const { background, text } = DESIGNATION_COLORS[designation];
  return { background, color: text };
}

export function createPin(
  { lat, lng, designation, label }: PinDescription,
  isInteractive: boolean,
): Marker {
  const element = Object.assign(document.createElement('div'), {
    className: classes.pin,
    textContent: label,
  });
  Object.assign(element.style, getPinStyle(designation));
  const icon = new DivIcon({ html: element, className: '', iconSize: [PIN_SIZE_PX, PIN_SIZE_PX] });
  return new Marker([lat, lng], {
    icon,
    interactive: isInteractive,
    keyboard: false,
    riseOnHover: true,
  });
}
