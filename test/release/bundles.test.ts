import fs from 'node:fs';
import path from 'node:path';

import { GENERATED_DIRECTORY } from '../../pipeline/paths';

const RELEASE_DIRECTORY = path.join(GENERATED_DIRECTORY, 'release');

const readJson = (name: string) => JSON.parse(fs.readFileSync(path.join(RELEASE_DIRECTORY, name), 'utf8'));
const getFileSize = (name: string) => fs.statSync(path.join(RELEASE_DIRECTORY, name)).size;

describe.each(['ios', 'android'])('the %s export', (platform) => {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform] as {
    bundle: string;
    assets: { path: string; ext: string }[];
  };
  const modulePaths: string[] = readJson(`${bundle}.map`).sources;

  it('has a Hermes bundle of at most 10 MB', () => {
    expect(bundle).toMatch(/\.hbc$/);
    expect(getFileSize(bundle)).toBeLessThanOrEqual(10_000_000);
  });

  it('has at most 70 MB of assets', () => {
    expect(assets.reduce((sum, asset) => sum + getFileSize(asset.path), 0)).toBeLessThanOrEqual(70_000_000);
  });

  it('includes the content database and the audio of three catechisms', () => {
    const extensions = assets.map((asset) => asset.ext).filter((extension) => ['db', 'mp3'].includes(extension));

    expect(extensions.sort()).toEqual(['db', 'mp3', 'mp3', 'mp3']);
  });

  it('includes the native adapters', () => {
    expect(modulePaths).toContain('/src/native/create-native-services.ts');
  });

  it('includes no preview adapter, fake or pipeline module', () => {
    const excludedPattern = /^\/(preview|test|e2e|pipeline)\/|\.test\.|storage-dexie|sqlite-wasm|plugins\/dev-mode/;

    expect(modulePaths.filter((modulePath) => excludedPattern.test(modulePath))).toEqual([]);
  });
});
