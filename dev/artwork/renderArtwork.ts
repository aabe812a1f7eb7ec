/** Renders each `assets/<group>/source/<name>.svg` to `assets/<group>/<name>.png`. Run from the repository root. */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type PngOptions } from 'sharp';

interface AssetGroup {
  outputDirectory: string;
  pngOptions: PngOptions;
}

const ASSET_GROUPS: AssetGroup[] = [
  { outputDirectory: 'assets/images', pngOptions: { compressionLevel: 9 } },
  // Palette quantization keeps each bundled face near 90 KB or less; a lower `quality` causes banding on skin.
  { outputDirectory: 'assets/faces', pngOptions: { compressionLevel: 9, palette: true, quality: 86, dither: 0.8 } },
];

async function renderSvg(svgPath: string, pngPath: string, pngOptions: PngOptions): Promise<void> {
  // Rasterize once: stats() and toFile() would each repeat the SVG's blur filters.
  const image = sharp(await sharp(svgPath).toBuffer());
  const { isOpaque } = await image.stats();
  // The App Store rejects an icon with an alpha channel, even if every pixel is opaque.
  const outputImage = isOpaque ? image.removeAlpha() : image;
  const { width, height, size } = await outputImage.png(pngOptions).toFile(pngPath);
  console.log(`${pngPath}: ${width} x ${height}, ${Math.round(size / 1024)} KB`);
}

async function renderAssetGroup({ outputDirectory, pngOptions }: AssetGroup): Promise<void> {
  const sourceDirectory = path.join(outputDirectory, 'source');
  const svgFileNames = (await readdir(sourceDirectory)).filter((fileName) => fileName.endsWith('.svg'));
  for (const svgFileName of svgFileNames) {
    const pngFileName = `${path.basename(svgFileName, '.svg')}.png`;
    await renderSvg(path.join(sourceDirectory, svgFileName), path.join(outputDirectory, pngFileName), pngOptions);
  }
}

async function renderArtwork(): Promise<void> {
  for (const assetGroup of ASSET_GROUPS) {
    await renderAssetGroup(assetGroup);
  }
}

renderArtwork().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
