import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Route Optimizer',
  slug: 'route-optimizer',
  scheme: 'routeoptimizer',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
} satisfies ExpoConfig;
