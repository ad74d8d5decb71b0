import type { Point } from '@route-optimizer/core/geo';
import { latLngBounds, type Map as LeafletMap } from 'leaflet';
import type { MapInsets } from '../messages';
import { onAppMessage } from './bridge';
import type { LineLayer } from './lineLayer';
import type { PinLayer } from './pinLayer';

export interface Camera {
  /** Frames its points from no closer than this zoom. */
  limitZoom(zoom: number): void;
}

const STREET_ZOOM = 16;
/** Room for a pin above its point. The same below, so that a lone point is in the middle, under the picker. */
const MARGIN = { side: 28, end: 38 };
const SMALLEST_STRIP = 160;

export function onGesture(map: LeafletMap, listener: () => void): void {
  for (const gesture of ['pointerdown', 'wheel', 'keydown'])
    map.getContainer().addEventListener(gesture, listener, true);
}

/** Keeps the chosen points in the strip that nothing covers, until the user moves the map. */
export function addCamera(
  map: LeafletMap,
  pins: PinLayer,
  lines: LineLayer
): Camera {
  let maxZoom = STREET_ZOOM;
  let framed: Point[] = [];
  let insets: MapInsets = { top: 0, bottom: 0 };
  let isFollowing = false;
  let hasFitted = false;

  function fit(): void {
    const places =
      framed.length > 0
        ? [...framed.map(pins.place), ...lines.highlightCorners()]
        : [...pins.pinPlaces(), ...lines.corners()];
    const height = map.getSize().y;
    if (!isFollowing || places.length === 0 || height === 0) return;
    const bottom = Math.min(
      insets.bottom,
      Math.max(0, height - insets.top - SMALLEST_STRIP)
    );
    map.fitBounds(latLngBounds(places), {
      paddingTopLeft: [MARGIN.side, insets.top + MARGIN.end],
      paddingBottomRight: [MARGIN.side, bottom + MARGIN.end],
      maxZoom,
      animate: hasFitted,
    });
    hasFitted = true;
  }

  // Leaflet drops a move that is asked for during a zoom, and starts a zoom a frame late, over any
  // move made meanwhile. So a fit waits for the next frame, and for the end of a zoom.
  let isZooming = false;
  let frame = 0;
  map.on('zoomanim', () => (isZooming = true));
  map.on('zoomend', () => (isZooming = false));
  function fitSoon(): void {
    if (!hasFitted) return fit();
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() =>
      isZooming ? map.once('zoomend', fitSoon) : fit()
    );
  }

  onGesture(map, () => (isFollowing = false));
  // The page can start before its view has a size, and the first size brings no resize event.
  new ResizeObserver(() => map.invalidateSize()).observe(map.getContainer());
  map.on('resize routechange', fitSoon);
  onAppMessage('frame', ({ points }) => {
    framed = points;
    isFollowing = true;
    fitSoon();
  });
  onAppMessage('insets', (message) => {
    insets = message.insets;
    document.body.style.setProperty('--covered', `${insets.bottom}px`);
    fitSoon();
  });
  return {
    limitZoom(zoom) {
      if (zoom === maxZoom) return;
      maxZoom = zoom;
      fitSoon();
    },
  };
}
