import { synthesizeScript } from './synthesize-script';

const SCRIPT = {
  announcement: 'question 1.',
  questionClauses: ['who made the world?'],
  answerClauses: ['god made it,', 'and he keeps it.'],
  pronunciations: {},
};
const MP3_FRAME_LENGTH = 144;

it('encodes whole frames without a header, so that questions can be concatenated', async () => {
  const { mp3 } = await synthesizeScript(SCRIPT);

  expect(mp3.length % MP3_FRAME_LENGTH).toBe(0);
  expect(Buffer.from(mp3.subarray(0, MP3_FRAME_LENGTH)).toString('latin1')).not.toMatch(/Xing|Info|^ID3/);
});

it('starts the answer at its first clause', async () => {
  const { answerOffsetMs, clauseOffsetsMs } = await synthesizeScript(SCRIPT);

  expect(clauseOffsetsMs).toEqual([expect.any(Number), answerOffsetMs, expect.any(Number)]);
});

it('fails on a clause that gives no speech', async () => {
  await expect(synthesizeScript({ ...SCRIPT, answerClauses: ['...'] })).rejects.toThrow(/^Flite /);
});
