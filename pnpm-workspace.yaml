packages: [frontend, core, backend, cli, bench]
nodeLinker: hoisted
engineStrict: false
onlyBuiltDependencies: [better-sqlite3, esbuild]
patchedDependencies:
  react-native-draggable-flatlist@4.0.3: patches/react-native-draggable-flatlist@4.0.3.patch
