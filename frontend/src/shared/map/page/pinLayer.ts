import type { Point } from '@route-optimizer/core/geo';
import {
  divIcon,
  latLng,
  marker,
  type LatLng,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet';
import { middleLongitude, nearestTurn } from '../geometry';
import type { MapPin } from '../messages';
import { onAppMessage, send } from './bridge';
import { declutter } from './declutter';
import { pinElement } from './pinElement';

interface DrawnPin {
  pin: MapPin;
  marker: Marker;
  element: HTMLElement;
}

export interface PinLayer {
  /** Where a point is drawn, on the copy of the world that the route is on. */
  place(point: Point): LatLng;
  pinPlaces(): LatLng[];
}

const ABOVE_DOTS = 10_000;

export function addPinLayer(map: LeafletMap): PinLayer {
  const driver = marker([0, 0], {
    icon: divIcon({ className: 'driver', iconSize: [18, 18] }),
    interactive: false,
    keyboard: false,
    zIndexOffset: 3 * ABOVE_DOTS,
  });
  let drawn = new Map<string, DrawnPin>();
  let selectedId: string | null = null;
  let middle = 0;

  function place({ lat, lon }: Point): LatLng {
    return latLng(lat, nearestTurn(lon, middle));
  }

  function draw(pin: MapPin): DrawnPin {
    const element = pinElement(pin);
    const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
    const added = marker(place(pin), { icon, keyboard: false }).addTo(map);
    added.on('click', () => send({ type: 'pin', id: pin.id }));
    return { pin, marker: added, element };
  }

  function arrange(): void {
    const placed = [...drawn.values()].map(({ pin }) => ({
      ...pin,
      ...map.project(place(pin)),
    }));
    for (const [id, look] of declutter(placed, selectedId, map.getZoom())) {
      const { element, marker: shown } = drawn.get(id)!;
      const isSelected = id === selectedId;
      element.dataset.size = look.size;
      element.dataset.others =
        look.size === 'full' && look.others > 0 ? `+${look.others}` : '';
      element.classList.toggle('selected', isSelected);
      const isLarge = isSelected || element.dataset.kind === 'current';
      shown.setZIndexOffset(
        look.size === 'full' ? ABOVE_DOTS * (isLarge ? 2 : 1) : 0
      );
    }
  }

  map.on('zoomend', arrange);
  onAppMessage('select', ({ id }) => {
    selectedId = id;
    arrange();
  });
  onAppMessage('pins', ({ pins }) => {
    middle = middleLongitude(pins);
    const stale = drawn;
    drawn = new Map();
    for (const pin of pins) {
      const old = stale.get(pin.id);
      const isSame =
        old &&
        JSON.stringify(old.pin) === JSON.stringify(pin) &&
        old.marker.getLatLng().equals(place(pin));
      drawn.set(pin.id, isSame ? old : draw(pin));
      if (isSame) stale.delete(pin.id);
    }
    for (const old of stale.values()) old.marker.remove();
    arrange();
    map.fire('routechange');
  });
  onAppMessage('position', ({ point }) => {
    if (point) driver.setLatLng(place(point)).addTo(map);
    else driver.remove();
  });

  return {
    place,
    pinPlaces: () => [...drawn.values()].map(({ pin }) => place(pin)),
  };
}
