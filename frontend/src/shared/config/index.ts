export {
  colors,
  fonts,
  radii,
  shadows,
  sizes,
  typeScale,
  type Color,
} from './tokens';
