import { applyTypography } from './apply-typography';

it.each([
  [`He said, "Go."`, 'He said, “Go.”'],
  [`Jesus' name and God's word`, 'Jesus’ name and God’s word'],
  [`(as 'the rock')`, '(as ‘the rock’)'],
  [`"'Come,' he said"`, '“‘Come,’ he said”'],
  ['verses 30-63 of the only-begotten', 'verses 30–63 of the only-begotten'],
])('typesets %s', (text, expected) => {
  expect(applyTypography(text)).toBe(expected);
});
