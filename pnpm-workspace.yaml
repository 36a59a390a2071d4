packages:
  - packages/*
nodeLinker: hoisted
confirmModulesPurge: false
onlyBuiltDependencies:
  - better-sqlite3
ignoredBuiltDependencies:
  - esbuild
overrides:
  # Later versions are ES modules that Metro's interop breaks, and then no tag can be read.
  music-metadata>content-type: 1.0.5
