import type { ReactNode } from 'react';
import type { AddressActions } from '../useAddressActions';
import { MarkRestSheet } from './MarkRestSheet';
import { QuickSheet } from './QuickSheet';
import { SelectionSheet } from './SelectionSheet';
import { VisitsSheet } from './VisitsSheet';

/** The sheet that `actions` has open, if any. */
export function AddressSheets({ actions }: { actions: AddressActions }): ReactNode {
  const { sheet } = actions;
  switch (sheet?.kind) {
    case 'quick':
      return <QuickSheet key={sheet.address.point.addressPointId} {...sheet} actions={actions} />;
    case 'visits':
      return <VisitsSheet {...sheet} actions={actions} />;
    case 'selection':
      return <SelectionSheet {...sheet} actions={actions} />;
    case 'rest':
      return <MarkRestSheet {...sheet} actions={actions} />;
    case undefined:
      return null;
  }
}
