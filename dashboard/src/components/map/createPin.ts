import { DESIGNATION_COLORS, type Designation, type Position } from '@aftermark/domain';
import { DivIcon, Marker } from 'leaflet';
import classes from './MapFrame.module.css';

const PIN_SIZE_PX = 28;

export interface PinDescription extends Position {
  designation: Designation;
  label: string;
}

export function createPin(
  { lat, lng, designation, label }: PinDescription,
  isInteractive: boolean,
): Marker {
  const { background, text } = DESIGNATION_COLORS[designation];
  const element = Object.assign(document.createElement('div'), {
    className: classes.pin,
    textContent: label,
  });
  Object.assign(element.style, { background, color: text });
  const icon = new DivIcon({ html: element, className: '', iconSize: [PIN_SIZE_PX, PIN_SIZE_PX] });
  return new Marker([lat, lng], {
    icon,
    interactive: isInteractive,
    keyboard: false,
    riseOnHover: true,
  });
}
