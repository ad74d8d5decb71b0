import {
  CenteredTextSymbolizer,
  exp,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  Padding,
  PolygonSymbolizer,
  type Filter,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';
import type { Color, Palette } from '../../config';

type Widths = [zoom: number, width: number][];

/** Closer in, the world's coarse shores would put real streets in the sea. */
const WORLD_UNTIL_ZOOM = 8;
const NUMBERS_FROM_ZOOM = 17;
const FONT = 'system-ui, sans-serif';

const ROADS: {
  kind: string;
  widths: Widths;
  fill: Color;
  edge: Color;
  namedFrom: number;
}[] = [
  {
    kind: 'service',
    widths: [
      [14, 0.8],
      [19, 9],
    ],
    fill: 'map-road',
    edge: 'map-road-edge',
    namedFrom: 17,
  },
  {
    kind: 'minor',
    widths: [
      [12, 0.6],
      [15, 3.5],
      [19, 22],
    ],
    fill: 'map-road',
    edge: 'map-road-edge',
    namedFrom: 15,
  },
  {
    kind: 'medium',
    widths: [
      [11, 1],
      [15, 5],
      [19, 26],
    ],
    fill: 'map-road',
    edge: 'map-road-edge',
    namedFrom: 14,
  },
  {
    kind: 'major',
    widths: [
      [8, 0.8],
      [12, 2.4],
      [15, 7],
      [19, 30],
    ],
    fill: 'map-road',
    edge: 'map-road-edge',
    namedFrom: 13,
  },
  {
    kind: 'highway',
    widths: [
      [5, 0.6],
      [12, 2.6],
      [15, 7],
      [19, 30],
    ],
    fill: 'map-highway',
    edge: 'map-highway-edge',
    namedFrom: 13,
  },
];

const PLACES = [
  { kind: 'city', font: '600 14px', maxzoom: 14 },
  { kind: 'town', font: '600 12px', maxzoom: 15 },
  { kind: 'village', font: '500 11px', maxzoom: 16 },
  { kind: 'hamlet', font: '400 11px', maxzoom: 16 },
];

function ofKind(kind: string): Filter {
  return (_, feature) => feature.props.kind === kind;
}

function area(dataSource: string, dataLayer: string, fill: string): PaintRule {
  return { dataSource, dataLayer, symbolizer: new PolygonSymbolizer({ fill }) };
}

function line(
  dataLayer: string,
  kind: string,
  color: string,
  widths: Widths,
  extraWidth = 0
): PaintRule {
  const width = exp(1.5, widths);
  return {
    dataSource: 'streets',
    dataLayer,
    filter: ofKind(kind),
    symbolizer: new LineSymbolizer({
      color,
      width: (zoom) => width(zoom) + extraWidth,
      lineCap: 'round',
      lineJoin: 'round',
    }),
  };
}

export function paintRules(colors: Palette): PaintRule[] {
  return [
    { ...area('world', 'sea', colors['map-water']), maxzoom: WORLD_UNTIL_ZOOM },
    { ...area('world', 'land', colors['map-land']), maxzoom: WORLD_UNTIL_ZOOM },
    {
      dataSource: 'world',
      dataLayer: 'border',
      maxzoom: WORLD_UNTIL_ZOOM,
      symbolizer: new LineSymbolizer({ color: colors.disabled, width: 0.5 }),
    },
    area('streets', 'green', colors['map-green']),
    area('streets', 'water', colors['map-water']),
    line('waterway', 'coast', colors['map-water'], [
      [8, 2],
      [19, 24],
    ]),
    line('waterway', 'river', colors['map-water'], [
      [9, 1],
      [19, 18],
    ]),
    line('waterway', 'stream', colors['map-water'], [
      [14, 0.8],
      [19, 4],
    ]),
    line('waterway', 'ferry', colors.disabled, [
      [9, 0.5],
      [19, 1],
    ]),
    ...ROADS.map(({ kind, edge, widths }) =>
      line('road', kind, colors[edge], widths, 1.2)
    ),
    ...ROADS.map(({ kind, fill, widths }) =>
      line('road', kind, colors[fill], widths)
    ),
  ];
}

/** Earlier rules win the space. */
export function labelRules(colors: Palette): LabelRule[] {
  return [
    ...PLACES.map(({ kind, font, maxzoom }) => ({
      dataSource: 'streets',
      dataLayer: 'place',
      filter: ofKind(kind),
      maxzoom,
      symbolizer: new Padding(
        12,
        new CenteredTextSymbolizer({
          font: `${font} ${FONT}`,
          fill: colors['map-label'],
          stroke: colors.surface,
          width: 1.5,
        })
      ),
    })),
    ...[...ROADS].reverse().map(({ kind, namedFrom }) => ({
      dataSource: 'streets',
      dataLayer: 'road',
      filter: ofKind(kind),
      minzoom: namedFrom,
      symbolizer: new LineLabelSymbolizer({
        font: `500 11px ${FONT}`,
        fill: colors['map-label'],
        stroke: colors.surface,
        width: 3,
        position: LineLabelPlacement.Center,
      }),
    })),
  ];
}

export function buildingRules(colors: Palette): {
  paintRules: PaintRule[];
  labelRules: LabelRule[];
} {
  return {
    paintRules: [
      {
        dataSource: 'buildings',
        dataLayer: 'building',
        symbolizer: new PolygonSymbolizer({
          fill: colors['map-building'],
          stroke: colors['map-land'],
          width: 0.75,
        }),
      },
    ],
    labelRules: [
      {
        dataSource: 'buildings',
        dataLayer: 'number',
        minzoom: NUMBERS_FROM_ZOOM,
        symbolizer: new Padding(
          2,
          new CenteredTextSymbolizer({
            font: `400 10px ${FONT}`,
            fill: colors['map-label'],
          })
        ),
      },
    ],
  };
}
