import type { BuildStep } from '../common';
import { buildGraph } from './graph/build/buildGraph';

export const roadsBuildStep: BuildStep = {
  version: 10,
  resumes: true,
  build: buildGraph,
};
