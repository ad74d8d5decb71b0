import 'leaflet/dist/leaflet.css';
import './page.css';
import { map as createMap } from 'leaflet';
import { addBaseLayer } from './baseLayer';
import { onAppMessage, send } from './bridge';
import { addCamera } from './camera';
import { addLineLayer } from './lineLayer';
import { startPicking } from './picker';
import { addPinLayer } from './pinLayer';

const isStill = matchMedia('(prefers-reduced-motion: reduce)').matches;
const map = createMap('map', {
  center: [25, 0],
  zoom: 1,
  minZoom: 1,
  maxZoom: 19,
  zoomSnap: 0.25,
  zoomControl: false,
  attributionControl: false,
  zoomAnimation: !isStill,
  fadeAnimation: !isStill,
});

const base = addBaseLayer(map);
onAppMessage('colors', ({ colors }) => {
  for (const [name, value] of Object.entries(colors))
    document.body.style.setProperty(`--${name}`, value);
  base.paint(colors);
});
const pins = addPinLayer(map);
const camera = addCamera(map, pins, addLineLayer(map, pins.place));
onAppMessage('pick', () => startPicking(map, base, camera));
send({ type: 'ready' });
