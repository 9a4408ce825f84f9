import { assembleLibrary } from '../pipeline/assemble/assemble-library';
import { SAMPLE_DIRECTORY } from '../pipeline/paths';
import { FakeTextSource, type FileEdits, readEditedFile } from './fakes/fake-text-source';

/** Runs the pipeline's read, parse and validate stages on the sample library, with `edits` to any of its files. */
export function assembleSampleLibrary(edits: FileEdits = {}) {
  return assembleLibrary({
    textSource: new FakeTextSource(edits),
    readEditorialFile: (fileName) => readEditedFile(SAMPLE_DIRECTORY, fileName, edits),
  });
}
