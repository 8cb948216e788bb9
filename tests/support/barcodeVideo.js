const { writeFileSync } = require('node:fs');

const bwip = require('bwip-js');

const [WIDTH, HEIGHT, MODULE] = [640, 480, 4];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** Writes one frame of a barcode as a Y4M video, for Chromium's fake camera. */
function writeBarcodeVideo(file, symbology, digits) {
  const [{ sbs: widths }] = bwip.raw(symbology, digits);
  const bars = Buffer.concat(
    widths.map((width, index) => Buffer.alloc(width * MODULE, index % 2 ? WHITE : BLACK)),
  );
  const luma = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 140; y < 340; y += 1) bars.copy(luma, y * WIDTH + (WIDTH - bars.length) / 2);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(file, Buffer.concat([header, luma, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]));
}

module.exports = { writeBarcodeVideo };
