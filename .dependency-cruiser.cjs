const TESTS = '\\.test\\.tsx?$';
const app = (names) => `^app/src/(${names})`;
const CORE = '^core/(src|fonts)/';
const REQUEST_SCHEMAS = '^core/src/protocol/(account|company|frames|records|restores)\\.ts$';
const NAVIGATOR = app('App\\.tsx|navigation/(AppNavigator|TabBar|routeComponents|screens)\\.');
const CLIENT = app('data/|sync/|api/');
const [SCREENS, COMPONENTS, NAVIGATION, STORE, PLATFORM, THEME] = [
  'screens/',
  'components/',
  'navigation/',
  'store/',
  'platform/',
  'constants/',
].map(app);
const EVERYWHERE_IN_APP = [CORE, app('onDemand\\.ts'), '^app/assets/'];

/** Imports run one way. Each layer names what it may `use` beside itself, and whose `types` alone it may name. */
const LAYERS = {
  navigator: { path: NAVIGATOR, use: [SCREENS, COMPONENTS, NAVIGATION, STORE, THEME] },
  screens: { path: SCREENS, use: [COMPONENTS, NAVIGATION, STORE, PLATFORM, THEME], types: [CLIENT] },
  components: { path: COMPONENTS, use: [NAVIGATION, STORE, PLATFORM, THEME], types: [CLIENT] },
  navigation: { path: NAVIGATION, except: NAVIGATOR, use: [STORE], types: [CLIENT] },
  store: { path: STORE, use: [PLATFORM, CLIENT], types: [THEME] },
  platform: { path: PLATFORM, use: [THEME, app('data/(ports|errors)\\.ts')], types: [CLIENT] },
  sync: { path: app('sync/'), use: [CLIENT] },
  data: { path: app('data/'), use: [], types: [app('sync/types\\.ts')] },
  api: { path: app('api/'), use: [] },
  theme: { path: THEME, use: [] },
  server: { path: '^server/src/', use: [CORE] },
  core: { path: CORE, use: [] },
};

const OURS = '^(core|app|server|e2e|bench|demo|scripts)/';
const PACKAGES = 'node_modules/';

function layerRules([name, { path, except, use, types = [] }]) {
  const from = { path, pathNot: [TESTS, except].filter(Boolean) };
  const allowed = [PACKAGES, path, ...use, ...types, ...(path.startsWith('^app/') ? EVERYWHERE_IN_APP : [])];
  const values = { path: types, dependencyTypesNot: ['type-only'], pathNot: [path, ...use] };
  return [
    { name: `${name}-imports-upward`, from, to: { path: OURS, pathNot: allowed } },
    ...(types.length > 0 ? [{ name: `${name}-imports-more-than-types`, from, to: values }] : []),
  ];
}

const rules = [
  { name: 'circle', from: {}, to: { circular: true } },
  { name: 'unresolved', from: {}, to: { couldNotResolve: true } },
  ...Object.entries(LAYERS).flatMap(layerRules),
  { name: 'navigator-is-the-top', from: { path: '^app/src/', pathNot: NAVIGATOR }, to: { path: NAVIGATOR } },
  {
    name: 'navigation-stays-above-the-store',
    from: { path: [STORE, PLATFORM], pathNot: TESTS },
    to: { path: `${PACKAGES}@react-navigation/` },
  },
  {
    name: 'runs-in-node-too',
    from: { path: [CORE, CLIENT, '^server/src/'], pathNot: TESTS },
    to: { path: `${PACKAGES}(react|expo|@expo|@react-|@tanstack/react|zustand/(?!(esm/)?vanilla))` },
  },
  { name: 'core-is-pure', from: { path: CORE, pathNot: TESTS }, to: { dependencyTypes: ['core'] } },
  {
    name: 'request-schemas-stay-on-the-server',
    comment: 'They bring the whole of zod, which would add a fifth to what a launch loads.',
    from: { path: '^(app|core)/src/', pathNot: [TESTS, REQUEST_SCHEMAS] },
    to: { path: REQUEST_SCHEMAS, dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'import-core-by-path',
    comment: 'So that start-up loads only what it uses.',
    from: { path: '^(core|app|server)/src/', pathNot: TESTS },
    to: { path: '^core/src/index\\.ts$' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: [PACKAGES, '^(core|app|server)/test/'] },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'types', 'default'] },
  },
};
