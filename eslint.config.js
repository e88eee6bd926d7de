const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '^(\\.{1,2}/)+(dev|test|e2e|bench)/',
  message: 'Production code must not import dev/, test/, e2e/ or bench/.',
};
const DATE_FNS_ROOT_IMPORT = {
  name: 'date-fns',
  message: 'Import by subpath, as in date-fns/addDays. The root bundles every function.',
};
const ZOD_ROOT_IMPORT = {
  name: 'zod',
  message: 'Import zod/v3. The root adds 490 KB of bytecode, which Metro cannot tree-shake.',
};
const RAW_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text', 'Alert'],
  message: 'Use the themed equivalent from components/ui.',
};

/** Forbids `files` from importing the `src/` directories in `layers`. */
function restrictLayers(files, layers, { paths = [], patterns = [] } = {}) {
  const layerImports = {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
    allowTypeImports: true,
    message:
      'Imports point one way: screens, hooks, store, then db, services and api, then domain.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [DATE_FNS_ROOT_IMPORT, ZOD_ROOT_IMPORT, ...paths],
          patterns: [DEV_IMPORTS, layerImports, ...patterns],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'e2e/output', 'src/api/schema.generated.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { tseslint: tseslint.plugin },
    rules: {
      'tseslint/no-explicit-any': 'error',
      // TypeScript checks imports, and these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'tseslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_ROOT_IMPORT, ZOD_ROOT_IMPORT], patterns: [DEV_IMPORTS] },
      ],
    },
  },
  restrictLayers(['src/screens/**'], ['store', 'db', 'api', 'services'], {
    paths: [RAW_TEXT_IMPORT],
  }),
  restrictLayers(['src/components/**'], ['screens', 'hooks', 'store', 'db', 'api']),
  restrictLayers(['src/hooks/**'], ['screens']),
  restrictLayers(['src/store/**'], ['screens', 'hooks', 'components']),
  restrictLayers(['src/{db,services,api}/**'], ['screens', 'hooks', 'components', 'store']),
  restrictLayers(
    ['src/domain/**'],
    ['screens', 'hooks', 'components', 'store', 'db', 'api', 'services'],
    { patterns: [{ regex: '^(react|expo)', message: 'domain/ holds pure rules only.' }] },
  ),
  {
    files: ['src/{screens,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Take font sizes from the theme.',
        },
      ],
    },
  },
]);
