export { openMeteo } from './openMeteo';
export {
  createWeatherService,
  NO_WEATHER,
  type WeatherService,
} from './weatherService';
