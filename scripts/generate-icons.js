/** Renders every launcher, notification and splash image from assets/icon.svg. */
const fs = require('node:fs');
const path = require('node:path');
const { DOMParser, XMLSerializer } = require('@xmldom/xmldom');
const sharp = require('sharp');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const SOURCE_PATH = path.join(PROJECT_ROOT, 'assets/icon.svg');
const IOS_CATALOG = 'ios/RosaAurea/Images.xcassets';
const ANDROID_SOURCE_SET = 'android/app/src/main';

/** The window's diameter in the user units of the SVG. */
const SOURCE_DIAMETER = 200;
/** In points. BootSplash.storyboard declares the same size. */
const SPLASH_DIAMETER = 132;

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/**
 * `size` is the side of the canvas and `diameter` is that of the window, in dp.
 * A `variant` is one of:
 * - `opaque`: on a square background, with no alpha channel.
 * - `square`: on a square background.
 * - `round`: on a circular background.
 * - `transparent`: with no background.
 * - `white`: a white silhouette with no background.
 */
// prettier-ignore
const ANDROID_RESOURCES = [
  { type: 'mipmap',   name: 'ic_launcher',            size: 48,  diameter: 41, variant: 'round' },
  { type: 'mipmap',   name: 'ic_launcher_foreground', size: 108, diameter: 60, variant: 'transparent' },
  { type: 'mipmap',   name: 'ic_launcher_monochrome', size: 108, diameter: 54, variant: 'white' },
  { type: 'drawable', name: 'ic_notification',        size: 24,  diameter: 23, variant: 'white' },
  { type: 'drawable', name: 'bootsplash_logo',        size: 288, diameter: SPLASH_DIAMETER, variant: 'transparent' },
];

const IMAGES = [
  {
    file: `${IOS_CATALOG}/AppIcon.appiconset/icon.png`,
    size: 1024,
    diameter: 840,
    variant: 'opaque',
  },
  ...[1, 2, 3].map(scale => ({
    file: `${IOS_CATALOG}/BootSplashLogo.imageset/logo@${scale}x.png`,
    size: SPLASH_DIAMETER,
    diameter: SPLASH_DIAMETER,
    variant: 'transparent',
    scale,
  })),
  {
    file: `${ANDROID_SOURCE_SET}/ic_launcher-playstore.png`,
    size: 512,
    diameter: 420,
    variant: 'square',
  },
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_RESOURCES.map(({ type, name, ...layout }) => ({
      file: `${ANDROID_SOURCE_SET}/res/${type}-${density}/${name}.png`,
      ...layout,
      scale,
    })),
  ),
];

function createSvg({ size, diameter, variant, scale = 1 }) {
  const source = fs.readFileSync(SOURCE_PATH, 'utf8');
  const svgDocument = new DOMParser().parseFromString(source, 'image/svg+xml');
  const svg = svgDocument.documentElement;
  const side = (SOURCE_DIAMETER * size) / diameter;
  const origin = -side / 2;
  svg.setAttribute('viewBox', `${origin} ${origin} ${side} ${side}`);
  svg.setAttribute('width', size * scale);
  svg.setAttribute('height', size * scale);

  const background = svgDocument.getElementById('background');
  if (variant === 'transparent' || variant === 'white') {
    svg.removeChild(background);
  } else {
    background.setAttribute('x', origin);
    background.setAttribute('y', origin);
    background.setAttribute('width', side);
    background.setAttribute('height', side);
    background.setAttribute('rx', variant === 'round' ? side / 2 : 0);
  }
  return new XMLSerializer().serializeToString(svgDocument);
}

async function writeImage(image) {
  const pipeline = sharp(Buffer.from(createSvg(image)));
  if (image.variant === 'opaque') {
    pipeline.removeAlpha();
  }
  if (image.variant === 'white') {
    // Maps each color channel to 255 and leaves alpha unchanged.
    pipeline.linear(0, 255);
  }
  const outputPath = path.join(PROJECT_ROOT, image.file);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  await pipeline.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function generateIcons() {
  await Promise.all(IMAGES.map(writeImage));
  console.log(`Wrote ${IMAGES.length} images.`);
}

generateIcons();
