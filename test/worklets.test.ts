import { globSync, readFileSync } from 'node:fs';

import { findWorkletProblems } from './findWorkletProblems';

const WORKLET_SOURCE_PATTERN = /'worklet'|use(Animated|Derived|Frame)\w+\(|Gesture\(/;

it('has no worklet that would throw on the UI thread', () => {
  const files = globSync('src/**/*.{ts,tsx}', { exclude: ['**/*.test.*'] })
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }))
    .filter(({ text }) => WORKLET_SOURCE_PATTERN.test(text));

  expect(files.length).toBeGreaterThan(0);
  expect(findWorkletProblems(files)).toEqual([]);
}, 180_000);

it.each([
  [
    'calls double, which is not a worklet',
    `const double = (x) => x * 2;
     export function scale(x) { 'worklet'; return double(x); }`,
  ],
  [
    'captures FACTOR before its declaration',
    `export function scale(x) { 'worklet'; return x * FACTOR; }
     const FACTOR = 2;`,
  ],
])('detects a worklet that %s', (problem, text) => {
  expect(findWorkletProblems([{ path: 'sample.ts', text }])).toContain(`sample.ts: ${problem}`);
});
