import type { ReactElement } from 'react';

/** A screen drawn in named states. Each `*.preview.tsx` file exports one as `states`. */
export type PreviewStates = Record<string, () => ReactElement>;
