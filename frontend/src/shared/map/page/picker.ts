import type { Map as LeafletMap } from 'leaflet';
import { send } from './bridge';
import { onGesture } from './camera';
import { pinElement } from './pinElement';

/** A pin stays in the middle and the map moves under it, so that no finger hides the spot. */
export function startPicking(map: LeafletMap): void {
  const holder = document.body.appendChild(document.createElement('div'));
  holder.className = 'picker';
  holder.append(
    pinElement({ kind: 'current', label: '●', title: 'The chosen place' })
  );
  map.options.touchZoom =
    map.options.scrollWheelZoom =
    map.options.doubleClickZoom =
      'center';
  map.on('click', ({ latlng }) => map.panTo(latlng));
  // Where the map opens is nobody's choice.
  let isTouched = false;
  onGesture(map, () => (isTouched = true));
  map.on('moveend', () => {
    if (!isTouched) return;
    const { lat, lng } = map.getCenter().wrap();
    send({ type: 'picked', lat, lon: lng });
  });
}
