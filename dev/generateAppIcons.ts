// Writes the icons and launch images of both native projects. Run it with `npm run icons`.
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { DARK_THEME, LIGHT_THEME } from '../mobile/src/theme/themes';
import { SIZES } from '../mobile/src/theme/tokens';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const ANDROID_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/android/app/src/main/res');
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/ios/Aftermark/Images.xcassets');
const LOGO_SVG = readFileSync(path.join(ROOT_DIRECTORY, 'dashboard/src/assets/logo.svg'));

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
/** An adaptive icon's layer has 108 dp, of which a launcher shows the middle 72. */
const ADAPTIVE_ICON_DP = 72;
const ADAPTIVE_MARGIN_DP = 18;
const IOS_SCALES = [2, 3];
const IOS_ICON_PX = 1024;

function renderLogo(sizePx: number): Sharp {
  return sharp(LOGO_SVG).resize(sizePx);
}

/** The logo without its rounded corners, for a system that applies its own mask. */
function renderSquareLogo(sizePx: number): Sharp {
  return renderLogo(sizePx).flatten({ background: LIGHT_THEME.colors.accent });
}

/** The white part of the logo, in `color` on a transparent background. */
async function renderGlyph(sizePx: number, color: string, marginPx = 0): Promise<Sharp> {
  const square = await renderSquareLogo(sizePx).png().toBuffer();
  const mask = await sharp(square).grayscale().normalize().png().toBuffer();
  const margins = { top: marginPx, right: marginPx, bottom: marginPx, left: marginPx };
  const alpha = await sharp(mask).extend(margins).extractChannel(0).png().toBuffer();
  const edgePx = sizePx + 2 * marginPx;
  return sharp({
    create: { width: edgePx, height: edgePx, channels: 3, background: color },
  }).joinChannel(alpha);
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  await writePng(
    `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
    renderLogo(LEGACY_ICON_DP * scale),
  );
  await writePng(
    `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
    await renderGlyph(ADAPTIVE_ICON_DP * scale, 'white', ADAPTIVE_MARGIN_DP * scale),
  );
  await writePng(
    `${ANDROID_DIRECTORY}/drawable-${density}/launch_logo.png`,
    renderLogo(SIZES.logo * scale),
  );
}

await writePng(`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, renderSquareLogo(IOS_ICON_PX));
await writePng(
  `${IOS_DIRECTORY}/AppIcon.appiconset/AppIconDark.png`,
  await renderGlyph(IOS_ICON_PX, DARK_THEME.colors.accent),
);
for (const scale of IOS_SCALES) {
  await writePng(
    `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    renderLogo(SIZES.logo * scale),
  );
}
