import { describeError } from './crashReport';

const INSTALL_PATH = '/var/containers/Bundle/Application/0A1B2C3D-4E5F/Lanewise.app';

function buildError(stack: string, message = 'Failed') {
  return Object.assign(new TypeError(message), { stack });
}

it('reads Hermes frames and keeps only the base name of each path', () => {
  const stack = [
    'TypeError: Failed',
    `    at TaskCard (address at ${INSTALL_PATH}/main.jsbundle:1:52310)`,
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:77)',
    '    at http://192.168.1.5:8081/index.bundle//&platform=ios&user=sam:12:3',
  ].join('\n');

  expect(describeError(buildError(stack))).toEqual({
    errorType: 'TypeError',
    frames: [
      { functionName: 'TaskCard', fileName: 'main.jsbundle', line: 1, column: 52310 },
      { functionName: 'map', fileName: null, line: null, column: null },
      { functionName: 'anonymous', fileName: 'index.android.bundle', line: 1, column: 77 },
      { functionName: null, fileName: 'index.bundle', line: 12, column: 3 },
    ],
  });
});

it('skips a message whose lines imitate frames', () => {
  const description = describeError(new Error('Failed\n    at biopsy (biopsy.js:1:2)'));

  expect(description.frames[0].fileName).toBe('crashReport.test.ts');
  expect(JSON.stringify(description)).not.toContain('biopsy');
});

it('reports no frames when the stack repeats another message', () => {
  const error = buildError('TypeError: Earlier\n    at biopsy (biopsy.js:1:2)', 'Replaced');

  expect(describeError(error).frames).toEqual([]);
});

it('stops at text that was appended to the stack', () => {
  const stack = 'TypeError: Failed\n    at a (a.js:1:2)\nCaused by: x\n    at biopsy (b.js:1:2)';

  expect(describeError(buildError(stack)).frames).toHaveLength(1);
});

it('reports an unknown name as Error', () => {
  const error = Object.assign(new Error('Failed'), { name: 'BiopsyError' });

  expect(describeError(error).errorType).toBe('Error');
});

it('drops a function name that is not an identifier', () => {
  const error = buildError('TypeError: Failed\n    at Book the biopsy (main.jsbundle:1:2)');

  expect(describeError(error).frames[0].functionName).toBeNull();
});

it.each(['Book the biopsy', null, { name: 'TypeError', stack: '    at biopsy (b.js:1:2)' }])(
  'copies nothing from the thrown value %p',
  (value) => {
    expect(describeError(value)).toEqual({ errorType: 'NonError', frames: [] });
  },
);

it('keeps the first 50 frames of a deep stack', () => {
  const error = buildError(`TypeError: Failed${'\n    at recurse (a.js:1:2)'.repeat(500)}`);

  expect(describeError(error).frames).toHaveLength(50);
});
