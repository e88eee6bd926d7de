import { expect, test } from '../fixtures';
import { findControlProblems } from '../harness/findControlProblems';

test('findControlProblems reports a missing role, a missing label and a small target', async ({
  page,
}) => {
  const size = 'width: 44px; height: 44px';
  await page.setContent(`<body style="margin: 0; display: grid; align-content: start">
    <button style="${size}">Save</button>
    <div tabindex="0" style="${size}">Edit</div>
    <button style="${size}">&#xf101;</button>
    <button style="width: 44px; height: 30px">Undo</button>
    <button aria-hidden="true"></button>`);

  expect(await page.evaluate(findControlProblems, 44)).toEqual([
    'div "Edit" at 0,44 has no role',
    'button "" at 0,88 has no label',
    'button "Undo" at 0,132 is 44x30',
  ]);
});
