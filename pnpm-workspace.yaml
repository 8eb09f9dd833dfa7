packages:
  - apps/*
  - packages/*

# Metro and Jest expect one flat node_modules.
nodeLinker: hoisted
# NativeWind writes into its own package folder, which must not reach the shared store.
packageImportMethod: clone-or-copy
