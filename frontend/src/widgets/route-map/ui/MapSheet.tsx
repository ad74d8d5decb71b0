import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapSheetProps } from './mapSheetProps';
import { PanelBesideMap } from './PanelBesideMap';
import { SheetOverMap } from './SheetOverMap';

const WIDE_WINDOW = 840;

/** A route's map and its list: one over the other on a phone, and side by side in a wide window. */
export function MapSheet(props: MapSheetProps): ReactElement {
  return useWindowDimensions().width >= WIDE_WINDOW ? (
    <PanelBesideMap {...props} />
  ) : (
    <SheetOverMap {...props} />
  );
}
