const jpeg = require('jpeg-js');
const piexif = require('piexifjs');

const ROTATE_CLOCKWISE = 6;

/** A JPEG as a phone held upright saves it: on its side, with the top, which is red, on the left. */
function cameraPhoto(width, height) {
  const data = Buffer.alloc(width * height * 4, Buffer.of(0, 0, 255, 255));
  for (let row = 0; row < height; row += 1)
    data.fill(Buffer.of(255, 0, 0, 255), row * width * 4, (row * width + width / 2) * 4);
  const exif = piexif.dump({
    '0th': { [piexif.ImageIFD.Orientation]: ROTATE_CLOCKWISE },
    GPS: {
      [piexif.GPSIFD.GPSLatitudeRef]: 'N',
      [piexif.GPSIFD.GPSLatitude]: [
        [52, 1],
        [31, 1],
        [12, 1],
      ],
    },
  });
  const plain = jpeg.encode({ data, width, height }, 70).data.toString('binary');
  return {
    name: 'IMG_0001.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(piexif.insert(exif, plain), 'binary'),
  };
}

const locationIn = (buffer) => piexif.load(buffer.toString('binary')).GPS;

module.exports = { cameraPhoto, locationIn };
