import type { Map as LeafletMap } from 'leaflet';
import { send } from './bridge';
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
  map.on('moveend', () => {
    const { lat, lng } = map.getCenter().wrap();
    send({ type: 'picked', lat, lon: lng });
  });
}
