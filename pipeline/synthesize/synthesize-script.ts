import { createMp3Encoder } from 'wasm-media-encoders';

import type { Script } from './create-script';
import { synthesizeSpeech } from './flite';
import { pronounceArchaicVerbs } from './pronounce-archaic-verbs';
import { VOICE_SETTINGS } from './voice-settings';

const { sampleRate, bitrateKbps, silenceMs, targetRms, maxPeak } = VOICE_SETTINGS;
const SAMPLES_PER_MS = sampleRate / 1_000;
/** The samples of silence that LAME and an MP3 decoder together put before the audio. */
const CODEC_DELAY_SAMPLE_COUNT = 1_105;

export interface QuestionAudio {
  /** Whole constant-bitrate frames without a header, so that questions can be concatenated. */
  mp3: Uint8Array;
  answerOffsetMs: number;
  clauseOffsetsMs: number[];
}

/** Synthesizes each clause on its own, which gives exact clause offsets and control of every pause. */
export async function synthesizeScript(script: Script): Promise<QuestionAudio> {
  const { announcement, questionClauses, answerClauses } = script;
  const pronunciations = {
    ...pronounceArchaicVerbs([...questionClauses, ...answerClauses].join(' ')),
    ...script.pronunciations,
  };
  const segments: Float32Array[] = [createSilence(silenceMs.beforeNumber)];

  /** Appends the clauses and returns the offset of each in the decoded audio. */
  const appendClauses = (clauses: string[], finalSilenceMs: number) =>
    clauses.map((clause, index) => {
      const sampleCount = segments.reduce((sum, segment) => sum + segment.length, CODEC_DELAY_SAMPLE_COUNT);
      const isLastClause = index === clauses.length - 1;
      segments.push(
        normalizeLoudness(synthesizeSpeech(clause, pronunciations)),
        createSilence(isLastClause ? finalSilenceMs : getPauseMs(clause)),
      );
      return Math.round(sampleCount / SAMPLES_PER_MS);
    });

  appendClauses([announcement], silenceMs.afterNumber);
  const questionOffsetsMs = appendClauses(questionClauses, silenceMs.beforeAnswer);
  const answerOffsetsMs = appendClauses(answerClauses, silenceMs.afterAnswer);
  return {
    mp3: await encodeMp3(segments),
    answerOffsetMs: Math.min(...answerOffsetsMs),
    clauseOffsetsMs: [...questionOffsetsMs, ...answerOffsetsMs],
  };
}

function getPauseMs(clause: string): number {
  if (/[.?!]$/.test(clause)) return silenceMs.afterSentence;
  return /[;:]$/.test(clause) ? silenceMs.afterSemicolon : silenceMs.afterComma;
}

function createSilence(durationMs: number): Float32Array {
  return new Float32Array(durationMs * SAMPLES_PER_MS);
}

/** Scales `samples` to the target RMS, or as near to it as the peak limit allows. */
function normalizeLoudness(samples: Float32Array): Float32Array {
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = Math.min(targetRms / rms, maxPeak / peak);
  return samples.map((sample) => sample * gain);
}

async function encodeMp3(segments: Float32Array[]): Promise<Uint8Array> {
  const encoder = await createMp3Encoder();
  encoder.configure({ channels: 1, sampleRate, outputSampleRate: sampleRate, bitrate: bitrateKbps });
  // The encoder reuses its output buffer, so each result is copied.
  const chunks = segments.map((segment) => encoder.encode([segment]).slice());
  return Buffer.concat([...chunks, encoder.finalize()]);
}
