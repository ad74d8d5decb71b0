packages: [frontend, core, backend, cli, bench]
nodeLinker: hoisted
engineStrict: false
onlyBuiltDependencies: [esbuild]
patchedDependencies:
  react-native-draggable-flatlist@4.0.3: patches/react-native-draggable-flatlist@4.0.3.patch
  expo-sqlite@57.0.7: patches/expo-sqlite@57.0.7.patch
