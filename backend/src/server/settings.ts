import envPaths from 'env-paths';

const PATHS = envPaths('route-optimizer', { suffix: '' });

export function defaultCacheDir(): string {
  return process.env.ROUTE_OPTIMIZER_CACHE || PATHS.cache;
}

export function defaultConfigDir(): string {
  return process.env.ROUTE_OPTIMIZER_CONFIG || PATHS.config;
}
