// ESLint's own rule against import circles does not see those made of types.
export default {
  forbidden: [
    { name: 'no-circles', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    exclude: 'node_modules|/(dist|generated|e2e|test)/|\\.test\\.',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${import.meta.dirname}/frontend/tsconfig.json` },
  },
};
