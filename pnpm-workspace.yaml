nodeLinker: hoisted
savePrefix: ""
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - "@firebase/util"
  - protobufjs
