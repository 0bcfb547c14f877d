const HIERARCHY_LIMITS = {
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 100_000_000, 1: 20_000, 2: 5000 },
};

/**
 * The output of valhalla_build_config, trimmed to driving routes and tiles. Valhalla also requires
 * the keys of some services that are not used here (meili, skadi, isochrone, trace).
 */
export function createServiceConfig(tileDirectory: string) {
  return {
    // Valhalla's log lines can contain coordinates.
    logging: { type: '' },
    mjolnir: { tile_dir: tileDirectory, max_cache_size: 250_000_000, use_lru_mem_cache: true },
    loki: {
      actions: ['route', 'tile'],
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
      },
    },
    thor: { bidirectional_astar: { hierarchy_limits: HIERARCHY_LIMITS } },
    meili: { default: { breakage_distance: 2000 } },
    service_limits: {
      auto: {
        max_distance: 5_000_000,
        max_locations: 20,
        max_matrix_distance: 400_000,
        max_matrix_location_pairs: 2500,
      },
      skadi: { max_shape: 750_000, min_resample: 10 },
      isochrone: {
        max_contours: 4,
        max_time_contour: 120,
        max_distance: 25_000,
        max_locations: 1,
        max_distance_contour: 200,
      },
      trace: {
        max_distance: 200_000,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: 16_000,
        max_alternates: 3,
        max_alternates_shape: 100,
      },
      max_exclude_locations: 50,
      max_reachability: 100,
      max_radius: 200,
      max_alternates: 2,
      max_exclude_polygons_length: 10_000,
    },
  };
}

export function createBuildConfig(tileDirectory: string) {
  return {
    logging: { type: 'std_out', color: false },
    mjolnir: {
      tile_dir: tileDirectory,
      include_bicycle: false,
      include_pedestrian: false,
      data_processing: { use_admin_db: false },
    },
  };
}
