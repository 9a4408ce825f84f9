import which from 'which';

export function getChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
