const FEATURES_DIRECTORY = '^apps/server/src/features';
const TEST_FILE = '\\.(perf-)?test\\.tsx?$';

/** A server feature may import only from the levels before its own. */
const FEATURE_LEVELS = [
  ['users', 'payments', 'invoices', 'notifications', 'legal'],
  ['auth', 'availability'],
  ['creators', 'requests'],
  ['account', 'avatars', 'events', 'checkout', 'settlement', 'replies', 'calls', 'discovery', 'earnings', 'promotion'],
  ['moderation'],
  ['account-deletion', 'retention', 'operator'],
];

const featureLevelRules = FEATURE_LEVELS.map((features, index) => ({
  name: `feature-level-${index + 1}`,
  from: { path: `${FEATURES_DIRECTORY}/(${features.join('|')})/`, pathNot: TEST_FILE },
  to: {
    path: FEATURES_DIRECTORY,
    pathNot: `${FEATURES_DIRECTORY}/(${['$1', ...FEATURE_LEVELS.slice(0, index).flat()].join('|')})/`,
  },
}));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'source-imports-no-development-code',
    from: { path: '^(apps/(mobile|server)|packages/(contracts|contact-masking))/(src/|index)', pathNot: TEST_FILE },
    to: { path: '^((apps|packages)/[^/]+/(dev|test|benchmarks)|apps/preview|packages/test-support|e2e)/' },
  },
  { name: 'app-imports-no-server-code', from: { path: '^apps/(mobile|preview)/' }, to: { path: '^apps/server/' } },
  { name: 'server-imports-no-app-code', from: { path: '^apps/server/' }, to: { path: '^apps/(mobile|preview)/' } },
  { name: 'packages-import-no-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
  {
    name: 'ui-imports-only-ui',
    from: { path: '^apps/mobile/src/ui/', pathNot: TEST_FILE },
    to: { path: '^apps/mobile/src/', pathNot: '^apps/mobile/src/ui/' },
  },
  {
    name: 'infrastructure-imports-no-feature',
    from: { path: '^apps/server/src/infrastructure/', pathNot: TEST_FILE },
    to: { path: FEATURES_DIRECTORY },
  },
  ...featureLevelRules,
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(node_modules|dist|\\.expo|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
