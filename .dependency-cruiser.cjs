// A server feature imports only the features listed before it.
const SERVER_LAYERS = [
  'platform',
  'people/access',
  'people/notices',
  'people/family',
  'people/addresses',
  'people/auth',
  'people/providers',
  'people/abha',
  'health/results',
  'health/files',
  'health/records',
  'health/medications',
  'health/emergency',
  'bookings/payments',
  'bookings/packages',
  'bookings/journey',
  'bookings/checkout',
  'bookings/visits',
  'bookings/chat',
  'care/labs',
  'care/consults',
  'care/calls',
  'care/home-care',
  'care/pharmacy',
  'account',
  'ops',
];

const layerRules = SERVER_LAYERS.slice(0, -1).map((layer, index) => ({
  name: `server-layer-${layer}`,
  severity: 'error',
  from: {path: `^backend/src/${layer}/`},
  to: {path: `^backend/src/(${SERVER_LAYERS.slice(index + 1).join('|')})/`},
}));

function forbidImports(name, from, to) {
  return {name, severity: 'error', from: {path: from, pathNot: '/test/'}, to};
}

module.exports = {
  forbidden: [
    {name: 'no-cycles', severity: 'error', from: {}, to: {circular: true}},
    forbidImports('resolvable', '.', {couldNotResolve: true}),
    forbidImports('product-without-dev', '^(domain|backend|frontend)/', {
      path: '^(dev|e2e|bench)/|^[^/]+/test/',
    }),
    forbidImports('domain-is-pure', '^domain/', {
      pathNot: '^domain/|node_modules/(zod|dayjs|libphonenumber-js|papaparse)/',
    }),
    forbidImports('server-without-app', '^backend/', {path: '^frontend/'}),
    forbidImports('app-without-server', '^frontend/', {path: '^backend/'}),
    forbidImports('screens-use-hooks', '^frontend/(screens|components)/', {
      path: '^frontend/api/',
    }),
    forbidImports('hooks-without-views', '^frontend/(hooks|api)/', {
      path: '^frontend/(screens|components)/',
    }),
    forbidImports('api-without-hooks', '^frontend/api/', {
      path: '^frontend/hooks/',
    }),
    forbidImports(
      'device-is-injected',
      '^frontend/(?!index\\.ts|device/phone/)',
      {path: '^frontend/device/phone/'},
    ),
    ...layerRules,
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {
      path: '^(?!.*node_modules).*(/dist/|/\\.expo/|test-results)|^dev/data/',
    },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
