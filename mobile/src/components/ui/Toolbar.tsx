import type { ComponentProps, ReactNode } from 'react';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { MaxFontScaleContext } from './AppText';
import { Row } from './Layout';

/** A header or a row of controls over the content. Its text scales less than body text. */
export function Toolbar(rowProps: ComponentProps<typeof Row>): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Row role="toolbar" {...rowProps} />
    </MaxFontScaleContext>
  );
}
