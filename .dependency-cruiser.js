/** The directories of src/, lowest layer first. */
const layers = [
  'assets',
  'types',
  'utils',
  'theme',
  'api',
  'rules',
  'services',
  'redux',
  'sync',
  'hooks',
  'components',
  'screens',
  'navigation',
];

const layerRules = layers.slice(0, -1).map((layer, index) => ({
  name: `${layer}-imports-only-lower-layers`,
  severity: 'error',
  from: { path: `^src/${layer}/` },
  to: {
    path: `^src/(${layers.slice(index + 1).join('|')})/`,
    // The generated API types have no code, so every layer may use them.
    pathNot: '^src/api/schema\\.d\\.ts$',
  },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'features-are-independent',
      severity: 'error',
      from: { path: '^src/screens/([^/]+)/' },
      to: {
        path: '^src/screens/',
        // A site's detail screen hosts one tab of each feature, and the fuel summary.
        pathNot: [
          '^src/screens/$1/',
          '/components/Site\\w+(Tab|Summary)\\.tsx$',
        ],
      },
    },
    {
      name: 'no-development-code',
      severity: 'error',
      from: {},
      to: { path: '^(dev|test|e2e|scripts|benchmarks)/' },
    },
    {
      name: 'no-unresolved-import',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true },
    },
    {
      name: 'no-web-file',
      severity: 'error',
      from: { path: '\\.web\\.' },
      to: {},
    },
    {
      name: 'only-index-imports-native-services',
      severity: 'error',
      from: { pathNot: '^(index\\.js|src/services/native/)' },
      to: { path: '^src/services/native/' },
    },
    {
      name: 'rules-are-pure',
      severity: 'error',
      from: { path: '^src/rules/' },
      to: { path: '^node_modules/(react|react-native)/' },
    },
  ],
  options: {
    exclude: '\\.test\\.tsx?$',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
