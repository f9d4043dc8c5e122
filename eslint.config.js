import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';

/** What each top-level folder may import besides itself. */
const layers = {
  shell: ['ui', 'state', 'core', 'theme'],
  app: ['ui', 'state', 'core', 'theme'],
  ui: ['state', 'core', 'theme'],
  state: ['core', 'theme'],
  device: ['state', 'core', 'theme'],
  server: ['core'],
  core: [],
  theme: [],
};
const folders = [...Object.keys(layers), 'dev', 'tests', 'bench'];

const paths = [
  { name: 'yup', message: 'Import from core/validation, which sets the translated messages.' },
  {
    name: 'phosphor-react-native',
    message: 'Import phosphor-react-native/src/icons/<Name>: the index doubles the bundle.',
    allowTypeImports: true,
  },
  { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles all of an index.' },
];

const layerRules = Object.entries(layers).map(([layer, allowed]) => {
  const banned = folders.filter((folder) => folder !== layer && !allowed.includes(folder));
  const patterns = [
    {
      regex: `^(\\.\\./)+(${banned.join('|')})(/|$)`,
      message: `${layer}/ may import only from: ${[layer, ...allowed].join(', ')}.`,
    },
  ];
  if (layer === 'core') {
    patterns.push({
      regex: `^(react|expo|node:|(${builtinModules.join('|')})$)`,
      message: 'core/ runs on the phone and on the server.',
    });
  }
  return {
    files: [`${layer}/**`],
    ignores: ['core/validation/**'],
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
});

export default [
  { ignores: ['**/dist/', '**/.cache/', '**/.expo/', 'ios/', 'android/'] },
  ...expo,
  ...layerRules,
  {
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      // The compiler checks imports; these rules would parse every dependency to do it again.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
];
