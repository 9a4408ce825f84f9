import fs from 'node:fs';
import path from 'node:path';

import { MPEGDecoder } from 'mpg123-decoder';

import { CONTENT_DIRECTORY, GENERATED_DIRECTORY } from '../../pipeline/paths';
import { readAudioDocuments } from '../../pipeline/read/read-audio-documents';
import { readSourceFile } from '../../pipeline/read/source-file';
import { createScript } from '../../pipeline/synthesize/create-script';
import { parseLexicon } from '../../pipeline/synthesize/parse-lexicon';
import { VOICE_SETTINGS } from '../../pipeline/synthesize/voice-settings';
import { type AudioTrack, listSpokenClauses, SILENCE_AFTER_ANSWER_MS } from '../../src/domain/audio/audio-track';

const SAMPLES_PER_MS = VOICE_SETTINGS.sampleRate / 1_000;
const SILENCE_PEAK = 0.003;
const MAX_OFFSET_ERROR_MS = 100;

const readAudioFile = (fileName: string) => fs.readFileSync(path.join(GENERATED_DIRECTORY, 'audio', fileName));
const documents = readAudioDocuments(GENERATED_DIRECTORY).map(({ documentId, questions }) => ({
  documentId,
  questions,
  mp3: readAudioFile(`${documentId}.mp3`),
  tracks: JSON.parse(readAudioFile(`${documentId}.json`).toString()) as AudioTrack[],
}));
const allQuestions = documents.flatMap(({ questions }) => questions);
const lexicon = parseLexicon(readSourceFile(CONTENT_DIRECTORY, 'lexicon.tsv'));
const scripts = allQuestions.map((question) => createScript(question, lexicon));

function measureLevel(samples: Float32Array) {
  let [peakPower, totalPower] = [0, 0];
  for (let index = 0; index < samples.length; index++) {
    const power = samples[index]! ** 2;
    totalPower += power;
    if (power > peakPower) peakPower = power;
  }
  return { peak: Math.sqrt(peakPower), rmsDb: 10 * Math.log10(totalPower / samples.length) };
}

it('has a track with a timing for each clause, for each of the 432 questions', () => {
  const tracks = documents.flatMap((document) => document.tracks);

  expect(tracks).toHaveLength(432);
  expect(tracks.map((track) => [track.passageId, track.clauseOffsetsMs.length])).toEqual(
    allQuestions.map((question) => [question.id, listSpokenClauses(question).length]),
  );
});

it('is at most 50 MB', () => {
  expect(documents.reduce((sum, { mp3 }) => sum + mp3.length, 0)).toBeLessThanOrEqual(50_000_000);
});

it('gives the engine no proof marker, symbol or unexpanded reference', () => {
  const clauses = scripts.flatMap((script) => [...script.questionClauses, ...script.answerClauses]);

  expect(clauses.filter((clause) => /[^a-z\d ,;:.?!']|\d[:.]\d/.test(clause))).toEqual([]);
});

it('uses every entry of the lexicon', () => {
  const usedPhonemes = new Set(scripts.flatMap(({ pronunciations }) => Object.values(pronunciations)));

  expect(lexicon.filter(({ phonemes }) => !usedPhonemes.has(phonemes))).toEqual([]);
});

describe.each(documents)('the decoded audio of $documentId', ({ questions, mp3, tracks }) => {
  let samples: Float32Array;
  const measureInterval = (startMs: number, durationMs: number) =>
    measureLevel(samples.subarray(startMs * SAMPLES_PER_MS, (startMs + durationMs) * SAMPLES_PER_MS));
  const listFailures = (isValid: (track: AudioTrack) => boolean) =>
    tracks.filter((track) => !isValid(track)).map(({ passageId }) => passageId);

  beforeAll(async () => {
    const decoder = new MPEGDecoder({ enableGapless: false });
    await decoder.ready;
    samples = decoder.decode(mp3).channelData[0]!;
    decoder.free();
  });

  afterAll(() => void (samples = new Float32Array()));

  it('has its questions numbered from 1, as the player labels them', () => {
    expect(questions.map(({ number }) => number)).toEqual(tracks.map((_, index) => String(index + 1)));
  });

  it('ends within 100 ms of the last track', () => {
    const { startMs, durationMs } = tracks.at(-1)!;

    expect(Math.abs(samples.length / SAMPLES_PER_MS - startMs - durationMs)).toBeLessThan(MAX_OFFSET_ERROR_MS);
  });

  it('turns from silence to speech within 100 ms of every clause offset', () => {
    const isSpeechOnset = (positionMs: number) =>
      measureInterval(positionMs - MAX_OFFSET_ERROR_MS, 20).peak < SILENCE_PEAK &&
      measureInterval(positionMs, MAX_OFFSET_ERROR_MS).peak > SILENCE_PEAK;

    expect(
      listFailures(({ startMs, clauseOffsetsMs }) =>
        clauseOffsetsMs.every((offset) => isSpeechOnset(startMs + offset)),
      ),
    ).toEqual([]);
  });

  it('ends every track with the silence in which the player seeks', () => {
    const silenceMs = SILENCE_AFTER_ANSWER_MS - MAX_OFFSET_ERROR_MS;

    expect(
      listFailures(
        (track) => measureInterval(track.startMs + track.durationMs - silenceMs, silenceMs).peak < SILENCE_PEAK,
      ),
    ).toEqual([]);
  });

  it('has every track within 2 dB of -22 dBFS', () => {
    expect(listFailures((track) => Math.abs(measureInterval(track.startMs, track.durationMs).rmsDb + 22) < 2)).toEqual(
      [],
    );
  });

  it('is not clipped', () => {
    expect(measureLevel(samples).peak).toBeLessThan(0.99);
  });
});
