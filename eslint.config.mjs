import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Shipped code receives stand-ins from an entry point.',
};
const NATIVE_IMPORTS = {regex: '^(\\.\\.?/)+native/', message: 'Use useServices().'};
const FIREBASE_IMPORTS = {regex: '^@?firebase', message: 'Use a module in src/services/api.'};
const DEVICE_IMPORTS = {
  group: [
    '@bugsnag/*',
    '@notifee/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'expo-background-task',
    'expo-crypto',
    'expo-image-manipulator',
    'expo-task-manager',
    'react-native-calendar-events',
    'react-native-image-picker',
    'react-native-permissions',
  ],
  message: 'Wrap a device library in an adapter in src/native.',
};
const SCREEN_IMPORTS = {
  regex: '^(\\.\\.?/)+screens/',
  message: 'Move the shared code to src/components or src/hooks.',
};
const COMPONENT_IMPORTS = {
  regex: '^(\\.\\.?/)+components/',
  message: 'This layer renders nothing.',
};
const SERVICE_IMPORTS = {
  regex: '^(\\.\\.?/)+(services/|sync/|hooks/use(Services|Sync)$)',
  allowTypeImports: true,
  message: 'Call a hook from src/hooks.',
};
const HOOK_IMPORTS = {
  regex: '^(react|react-native|@react-navigation/.*|(\\.\\.?/)+hooks/.*)$',
  message: 'The sync module also runs headless.',
};
const STATE_IMPORTS = {
  regex: '^(\\.\\.?/)+(hooks|store|sync)/',
  message: 'Pass the value as a parameter.',
};
const REACT_IMPORTS = {
  regex: '^(react|expo|node:)',
  message: 'The domain runs on phone and server.',
};
const PRIMITIVE_IMPORTS = {
  regex: '^react-native$',
  importNames: ['Text', 'Alert'],
  message: 'Use Text and ConfirmDialog from src/components.',
};

const FIRESTORE_REST_IMPORTS = {
  regex: '^firebase/firestore$',
  importNames: ['getAggregateFromServer', 'getCountFromServer', 'runTransaction'],
  message: 'The SDK crashes when this request is answered with HTML. Use a callable.',
};

// Node and Chromium have these, so no test would fail on one.
const PROPERTIES_MISSING_ON_PHONES = [
  {property: 'toSorted', message: 'Hermes lacks it. Sort a copy.'},
  {property: 'throwIfAborted', message: "React Native's AbortSignal lacks it. Read `aborted`."},
  {object: 'signal', property: 'reason', message: "React Native's AbortSignal lacks it."},
];
const GLOBALS_MISSING_ON_PHONES = [
  {name: 'Intl', message: 'It is partial in Hermes and varies by OS. Format with the domain.'},
  {name: 'crypto', message: 'Hermes lacks it. Use system.createId().'},
  ...['Buffer', 'document', 'localStorage'].map(name => ({name, message: 'Hermes lacks it.'})),
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS, ...patterns]}]},
  };
}

const APP_IMPORTS = [NATIVE_IMPORTS, FIREBASE_IMPORTS, DEVICE_IMPORTS];

export default defineConfig(
  globalIgnores(['**/build/', 'functions/lib/', 'android/', 'ios/', 'vendor/', 'test-results/']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: {__dirname: false, module: false, process: false, require: false}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['src/**', 'dev/preview/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour from src/theme.',
        },
        {selector: 'Property[key.name="fontSize"] > Literal', message: 'Use a Text variant.'},
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'domain/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONES],
    },
  },
  restrictImports(['index.js', 'functions/src/**/*.ts', 'admin/**/*.ts'], []),
  restrictImports(['domain/**/*.ts'], [FIREBASE_IMPORTS, REACT_IMPORTS]),
  restrictImports(['src/**/*.{ts,tsx}'], [...APP_IMPORTS, PRIMITIVE_IMPORTS]),
  restrictImports(['src/screens/**'], [...APP_IMPORTS, PRIMITIVE_IMPORTS, SERVICE_IMPORTS]),
  restrictImports(['src/components/**'], [...APP_IMPORTS, SCREEN_IMPORTS, SERVICE_IMPORTS]),
  restrictImports(
    ['src/sync/**'],
    [...APP_IMPORTS, SCREEN_IMPORTS, COMPONENT_IMPORTS, HOOK_IMPORTS],
  ),
  restrictImports(['src/{hooks,store}/**'], [...APP_IMPORTS, SCREEN_IMPORTS, COMPONENT_IMPORTS]),
  restrictImports(
    ['src/services/**'],
    [
      NATIVE_IMPORTS,
      DEVICE_IMPORTS,
      SCREEN_IMPORTS,
      COMPONENT_IMPORTS,
      STATE_IMPORTS,
      FIRESTORE_REST_IMPORTS,
    ],
  ),
  restrictImports(['src/native/**'], [FIREBASE_IMPORTS, SCREEN_IMPORTS]),
);
