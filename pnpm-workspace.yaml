packages: [frontend, core, backend, cli, bench]
nodeLinker: hoisted
engineStrict: false
onlyBuiltDependencies: [better-sqlite3, esbuild]
