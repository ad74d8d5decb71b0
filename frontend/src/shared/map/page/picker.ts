import type { Map as LeafletMap } from 'leaflet';
import type { BaseLayer } from './baseLayer';
import { send } from './bridge';
import { onGesture, type Camera } from './camera';
import { pinElement } from './pinElement';

/** From here in, a driver can tell one street from the next. */
const LEGIBLE_ZOOM = 13;

/** A pin stays in the middle and the map moves under it, so that no finger hides the spot. */
export function startPicking(
  map: LeafletMap,
  base: BaseLayer,
  camera: Camera
): void {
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

  // Where nothing is mapped, it opens from far enough out to show something, and says why.
  async function avoidBlankView(): Promise<void> {
    const middle = map.getCenter();
    const zoom = await base.closestDrawnZoom(middle.wrap());
    if (!middle.equals(map.getCenter())) return;
    document.getElementById('unmapped')!.hidden = zoom >= LEGIBLE_ZOOM;
    camera.limitZoom(zoom);
  }
  map.on('moveend tilesretried', () => void avoidBlankView());
  void avoidBlankView();

  // Where the map opens is nobody's choice.
  let isTouched = false;
  onGesture(map, () => (isTouched = true));
  map.on('moveend', () => {
    if (!isTouched) return;
    const { lat, lng } = map.getCenter().wrap();
    send({ type: 'picked', lat, lon: lng });
  });
}
