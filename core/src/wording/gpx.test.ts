import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { draftPlan, optimized } from '../planningFixtures';
import { gpxOf } from './gpx';

test('has a waypoint for each visit and a segment for each leg, and text stays text', async () => {
  const door = { lat: 52.6, lon: 13.4 };
  const { plan } = await optimized(
    draftPlan({
      returnToStart: true,
      visits: [
        { ...door, label: '<b>Fish & Chips\u0007', placement: 'first' },
        door,
      ],
    })
  );
  const line = (...points) => polyline.encode(points, 6);
  const gpx = gpxOf([
    { plan, lines: [line([1, 2], [3, 4]), line([3, 4], [1, 2])] },
  ]);
  expect(gpx.match(/<wpt lat="52.600000" lon="13.400000">/g)).toHaveLength(2);
  expect(gpx).toContain('<name>1 &lt;b&gt;Fish &amp; Chips </name>');
  expect(
    gpx.match(/<trkseg>.*/g).map((text) => text.match(/\d(?=\.)/g).join(''))
  ).toEqual(['1234', '34', '3412']);
});
