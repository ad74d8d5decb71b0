import type { BuildStep } from '../common';
import { buildTiles } from './valhalla/buildTiles';

export const roadsBuildStep: BuildStep = { version: 1, build: buildTiles };
