import { expect, test } from 'vitest';
import { readText } from './releaseTools';

/** The lines of the example that operators copy, without comments. */
function readExampleLines(language: string): string[] {
  const [, example] = readText('docs/operations.md').split(`\`\`\`${language}\n`);
  const lines = example!.split('```')[0]!.split('\n');
  return lines.map(line => line.replace(/#.*/, '').trim());
}

test('the nginx example disables both logs for its whole server block, because they quote URLs', () => {
  const lines = readExampleLines('nginx');
  const logLines = lines.filter(line => /^\w+_log /.test(line));
  expect(logLines).toEqual(['access_log off;', 'error_log /dev/null;']);
  expect(lines.slice(lines.indexOf('server {'), lines.indexOf('location / {'))).toEqual(
    expect.arrayContaining(logLines),
  );
});

test('the systemd example requests network-online.target, without which `After` has no effect', () => {
  expect(readExampleLines('ini')).toEqual(
    expect.arrayContaining([
      'Wants=network-online.target',
      expect.stringMatching(/^After=.*network-online\.target/),
    ]),
  );
});
