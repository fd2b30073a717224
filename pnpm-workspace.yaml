packages:
  - apps/*
  - packages/*

overrides:
  # The markdown library's own version has an advisory and does not bundle.
  markdown-it: ^14.1.1
  # The app has no drawer, and these install at versions that don't fit the SDK.
  react-native-drawer-layout>react-native-reanimated: '-'
  react-native-drawer-layout>react-native-gesture-handler: '-'

ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
