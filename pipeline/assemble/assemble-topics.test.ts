import { assembleSampleLibrary } from '../../test/assemble-sample-library';

it('reads the fields of a topic', () => {
  expect(assembleSampleLibrary().topics).toContainEqual({
    id: 'justification',
    name: 'Justification',
    groupName: 'Salvation',
    description: 'How a sinner is pardoned and counted righteous.',
    aliases: ['sola fide'],
    relatedTopicIds: ['atonement', 'saving-faith'],
  });
});

it.each([
  ['id: prayer', 'id: church', 'Duplicate topic "church" in topics.yaml'],
  ['[origins]', '[providence]', 'Duplicate topic name or alias "providence" in topics.yaml'],
  ['related: [providence]', 'related: [angels]', 'Unknown topic "angels" related to "creation" in topics.yaml'],
  ['related: [providence]', 'related: [prayer, prayer]', 'Duplicate related topic "prayer" in topics.yaml'],
  ['  name: Prayer\n', '', 'name is a required field'],
])('fails when %j becomes %j', (original, replacement, expectedMessage) => {
  const edits = { 'topics.yaml': (text: string) => text.replace(original, replacement) };

  expect(() => assembleSampleLibrary(edits)).toThrow(expectedMessage);
});
