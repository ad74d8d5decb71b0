import type { Point } from '@route-optimizer/core/geo';
import {
  latLngBounds,
  LineUtil,
  polygon,
  polyline,
  type LatLng,
  type Map as LeafletMap,
} from 'leaflet';
import type { Color } from '../../config';
import { decodeLine } from '../geometry';
import { arrowsAlong, outlineOf } from './arrows';
import { onAppMessage } from './bridge';

interface DrawnLine {
  /** Two opposite ones of the box around it. */
  corners: LatLng[];
  remove(): void;
}

export interface LineLayer {
  corners(): LatLng[];
  highlightCorners(): LatLng[];
}

const LOOKS = {
  road: { width: 2.8, arrow: 6 },
  leg: { width: 5.5, arrow: 9 },
};
const EDGE = 3.2;
/** In points. An arrow ignores bends that are too small to see. */
const SMOOTHING = 2;

function drawLine(
  map: LeafletMap,
  legs: LatLng[][],
  color: Color,
  look: keyof typeof LOOKS
): DrawnLine {
  const { width, arrow } = LOOKS[look];
  const options = { interactive: false, pane: look };
  const heads = polygon([], {
    ...options,
    className: 'arrows',
    weight: 1,
    fillOpacity: 1,
  });
  const paths = [
    polyline(legs, { ...options, className: 'edge', weight: width + EDGE }),
    polyline(legs, { ...options, className: look, weight: width }),
    heads,
  ];
  for (const path of paths)
    (path.addTo(map).getElement() as SVGElement).style.color =
      `var(--${color})`;

  function placeArrows(): void {
    const view = map.getPixelBounds().pad(0.1);
    const onScreen = legs.map((leg) =>
      LineUtil.simplify(
        leg.map((place) => map.project(place)),
        SMOOTHING
      )
    );
    heads.setLatLngs(
      arrowsAlong(onScreen, ({ x, y }) => view.contains([x, y])).map((head) => [
        outlineOf(head, arrow).map((corner) => map.unproject(corner)),
      ])
    );
  }
  placeArrows();
  map.on('moveend', placeArrows);

  const box = latLngBounds(legs.flat());
  return {
    corners: box.isValid() ? [box.getSouthWest(), box.getNorthEast()] : [],
    remove() {
      map.off('moveend', placeArrows);
      for (const path of paths) path.remove();
    },
  };
}

export function addLineLayer(
  map: LeafletMap,
  place: (point: Point) => LatLng
): LineLayer {
  const roadPane = map.createPane('road');
  map.createPane('leg');
  let roads: DrawnLine[] = [];
  let leg: DrawnLine | null = null;

  function placesOf(line: string): LatLng[] {
    return decodeLine(line).map(place);
  }

  onAppMessage('lines', ({ routes }) => {
    for (const road of roads) road.remove();
    roads = routes.map(({ lines, color }) =>
      drawLine(map, lines.map(placesOf), color, 'road')
    );
    map.fire('routechange');
  });
  onAppMessage('highlight', ({ line }) => {
    leg?.remove();
    leg = line ? drawLine(map, [placesOf(line)], 'accent', 'leg') : null;
    roadPane.classList.toggle('faded', leg !== null);
    map.fire('routechange');
  });

  return {
    corners: () => roads.flatMap(({ corners }) => corners),
    highlightCorners: () => leg?.corners ?? [],
  };
}
