import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const HALF_THE_EARTH_METRES = 20_100_000;

const VEHICLE_LIMITS = {
  max_distance: HALF_THE_EARTH_METRES,
  max_locations: 500,
  max_matrix_distance: HALF_THE_EARTH_METRES,
  max_matrix_location_pairs: 250_000,
};

/** The package's own generator needs Python. Unused services are here because Valhalla demands them. */
export function valhallaConfig(
  dir: string
): Record<string, Record<string, unknown>> {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: join(dir, 'tiles'),
      admin: join(dir, 'admin.sqlite'),
      concurrency: Math.min(availableParallelism(), 8),
      max_cache_size: 500_000_000,
      include_bicycle: false,
      include_pedestrian: false,
    },
    loki: {
      actions: ['locate', 'route', 'sources_to_targets'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
        mvt_max_age: '1800',
      },
    },
    thor: { source_to_target_algorithm: 'select_optimal' },
    meili: {
      mode: 'auto',
      customizable: [],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        search_radius: 50,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        turn_penalty_factor: 0,
        geometry: false,
        route: true,
      },
      grid: { size: 500, cache_size: 1000 },
    },
    service_limits: {
      auto: VEHICLE_LIMITS,
      truck: VEHICLE_LIMITS,
      pedestrian: {
        ...VEHICLE_LIMITS,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      multimodal: VEHICLE_LIMITS,
      isochrone: {
        max_contours: 1,
        max_time_contour: 1,
        max_distance_contour: 1,
        max_distance: 1,
        max_locations: 1,
      },
      trace: {
        max_distance: 1,
        max_gps_accuracy: 1,
        max_search_radius: 1,
        max_shape: 1,
        max_alternates: 1,
        max_alternates_shape: 1,
      },
      skadi: { max_shape: 1, min_resample: 1 },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: HALF_THE_EARTH_METRES,
      max_timedep_distance_matrix: HALF_THE_EARTH_METRES,
      max_alternates: 0,
      allow_hard_exclusions: true,
    },
  };
}
