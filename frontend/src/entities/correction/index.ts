export {
  correctionsQuery,
  forgetAllCorrections,
  forgetCorrection,
  readCorrections,
  rememberCorrection,
  useCorrections,
} from './api/corrections';
