import { assembleSampleLibrary } from '../../test/assemble-sample-library';

it('links a passage to its primary topics and to its other topics', () => {
  const links = assembleSampleLibrary().topicLinks.filter((link) => link.passageId === 'catechism.8');

  expect(links).toMatchObject([
    { topicId: 'saving-faith', isPrimary: true },
    { topicId: 'justification', isPrimary: false },
  ]);
});

it('makes a lead passage primary', () => {
  const links = assembleSampleLibrary().topicLinks.filter((link) => link.passageId === 'catechism.5');

  expect(links).toMatchObject([{ topicId: 'total-depravity', isLead: true, isPrimary: true }]);
});

it('allows each document its own lead passage on a topic', () => {
  const edits = { 'passages/canons.tsv': (text: string) => text.replace('\ttotal-depravity', 'total-depravity\t') };

  const leadLinks = assembleSampleLibrary(edits).topicLinks.filter((link) => link.isLead);

  expect(leadLinks.map((link) => link.passageId)).toEqual(['catechism.5', 'canons.1.1']);
});

it('fails when a document has two lead passages on a topic', () => {
  const edits = {
    'passages/catechism.tsv': (text: string) => text.replace('\t\ttotal-depravity\n', 'total-depravity\t\t\n'),
  };

  expect(() => assembleSampleLibrary(edits)).toThrow(
    'Duplicate lead topic "total-depravity" in passages/catechism.tsv:6',
  );
});

it('allows a conclusion without a topic', () => {
  const { topicLinks, editorialHeadings } = assembleSampleLibrary();

  expect(editorialHeadings.get('canons.conclusion')).toBe('A closing appeal');
  expect(topicLinks.map((link) => link.passageId)).not.toContain('canons.conclusion');
});

it('fails when a topic has no passage', () => {
  const edits = { 'passages/catechism.tsv': (text: string) => text.replace('sanctification', 'prayer') };

  expect(() => assembleSampleLibrary(edits)).toThrow('Topic "sanctification" has no passages in topics.yaml');
});

it.each([
  ['canons.1.1', 'canons.1.9', 'Unknown passage "canons.1.9" in passages/canons.tsv:2'],
  ['canons.conclusion', 'canons.1.1', 'Duplicate passage "canons.1.1" in passages/canons.tsv:4'],
  ['canons.conclusion\tA closing appeal\t\t\t', '', 'Missing row for passage "canons.conclusion"'],
  ['total-depravity', 'angels', 'Unknown topic "angels" in passages/canons.tsv:2'],
  ['total-depravity\t', 'prayer\tprayer', 'Duplicate topic "prayer" in passages/canons.tsv:2'],
  ['total-depravity', '', 'Passage "canons.1.1" has no topic'],
  ['\t\tjustification', '\tjustification\t', 'Rejection "canons.1.r1" has a primary topic'],
  ['\t\t\tjustification', '\tjustification\t\t', 'Rejection "canons.1.r1" has a primary topic'],
  ['\ttotal-depravity', 'prayer\tprayer', 'Duplicate topic "prayer" in passages/canons.tsv:2'],
  ['Rejected: pardon', 'Pardon', 'must start with "Rejected:" exactly when it names a rejection'],
  ['Salvation is', 'Rejected: salvation is', 'must start with "Rejected:" exactly when it names a rejection'],
  ['Salvation is a gift', 'Salvation', 'Heading "Salvation" must have 2 to 6 words'],
  ['a gift', 'a free and lasting gift', 'must have 2 to 6 words'],
])('fails when %j becomes %j', (original, replacement, expectedMessage) => {
  const edits = { 'passages/canons.tsv': (text: string) => text.replace(original, replacement) };

  expect(() => assembleSampleLibrary(edits)).toThrow(expectedMessage);
});
