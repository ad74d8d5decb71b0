import type { ReactNode } from 'react';
import type { MapCanvasProps } from '@/shared/map';

export interface MapSheetProps {
  map: Omit<MapCanvasProps, 'insets' | 'recenterCount' | 'onPick'>;
  /** Always in view, at the top of the sheet. Only this part drags the sheet, so that it never fights the list. */
  header: ReactNode;
  /** A list or a scroll view. It is given the height that the sheet shows. */
  children: ReactNode;
  /** An ActionBar, which stays put under the sheet. */
  footer?: ReactNode;
  /** Floating buttons for the top right corner. */
  actions?: ReactNode;
  /** The share of the height at which the sheet opens. */
  restAt?: number;
  onPressBack: () => void;
  /** The user asked for the map's first view again. */
  onRecenter?: () => void;
  testID?: string;
}
