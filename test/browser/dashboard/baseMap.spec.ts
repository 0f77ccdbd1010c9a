import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { getMapColors } from '@aftermark/domain';
import sharp from 'sharp';
import { submitAssessment } from '../../support/api/assessmentWrites';
import { importFeatures, LAKE, MAP_ORIGIN, ROAD } from '../../support/api/baseMapFiles';
import { startTestServer } from '../../support/server/testServer';
import { expectAccessible } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

const TILE_COLOR = '#336633';

function createFile(name: string, features: object[]) {
  const buffer = Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
  return { name, mimeType: 'application/geo+json', buffer };
}

async function hasColor(locator, color: string): Promise<boolean> {
  const pixels = await sharp(await locator.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.includes(color.slice(1).repeat(10), 0, 'hex');
}

test('an admin imports roads and water, corrects a refused file, and removes one', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.admin, 'setup?tab=base-map');
  await expect(page.getByText('Roads › All Roads')).toBeVisible();
  const statePlaneLine = {
    type: 'LineString',
    coordinates: [
      [499_700, 188_860],
      [500_300, 188_860],
    ],
  };
  await page
    .locator('input[type=file]')
    .setInputFiles([
      createFile('lakes.geojson', [LAKE]),
      createFile('roads.geojson', [{ ...ROAD, geometry: statePlaneLine }]),
    ]);
  await page.getByRole('tab', { name: 'License' }).click();
  await page.getByRole('tab', { name: 'Base map' }).click();
  await expect(page.getByText('Imported 1 water feature.')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('alert')).toContainText('roads.geojson: The coordinates are in feet');

  await page.getByLabel('Coordinate system').fill('EPSG:32145');
  await page.getByRole('button', { name: 'Import again' }).click();
  const map = page.getByRole('application', { name: 'Preview of the base map' });
  await expect(map).toHaveAttribute('aria-description', 'Canal St, Mirror Lake', {
    timeout: 30_000,
  });
  await expect(page.getByRole('alert')).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Remove lakes.geojson' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(map).toHaveAttribute('aria-description', 'Canal St');
});

test('the tiles of MAP_TILE_URL cover the base map, which shows when their server fails, hangs or is unreachable', async ({
  server,
  openPage,
}, { project }) => {
  await server.buildClient('dashboard');
  const tile = await sharp({
    create: { width: 256, height: 256, channels: 3, background: TILE_COLOR },
  })
    .png()
    .toBuffer();
  let sendTile = response =>
    response
      .setHeader('Cache-Control', 'no-store')
      .setHeader('Content-Type', 'image/png')
      .end(tile);
  const tileServer = createServer((_request, response) => sendTile(response)).listen(
    0,
    '127.0.0.1',
  );
  await once(tileServer, 'listening');
  const tiledServer = await startTestServer({
    settings: { mapTileUrl: `http://127.0.0.1:${tileServer.address().port}/{z}/{x}/{y}.png` },
    dashboardDirectory: path.join(project.outputDir, 'build', 'dashboard'),
  });
  try {
    const organization = await tiledServer.createOrganization();
    await importFeatures(organization, 'county.geojson', [ROAD, LAKE]);
    await submitAssessment(organization, MAP_ORIGIN);
    const page = await openPage({ baseURL: tiledServer.url });
    await page
      .context()
      .addCookies([
        { name: 'aftermark_session', value: organization.reviewer.token, url: tiledServer.url },
      ]);
    const map = page.getByRole('application', { name: 'Map of counted properties' });
    const { water } = getMapColors(false);

    await page.goto('/dashboard/');
    await expect.poll(() => hasColor(map, TILE_COLOR)).toBe(true);
    await expect.poll(() => hasColor(map, water)).toBe(false);

    for (const breakTileServer of [
      () => (sendTile = response => response.writeHead(503).end()),
      () => (sendTile = () => {}),
      () => tileServer.close().closeAllConnections(),
    ]) {
      breakTileServer();
      await page.reload({ waitUntil: 'domcontentloaded' });
      await expect.poll(() => hasColor(map, water)).toBe(true);
      expect(await hasColor(map, TILE_COLOR)).toBe(false);
    }
  } finally {
    tileServer.close().closeAllConnections();
    await tiledServer.close();
  }
});
