/** Stores a drawn JPEG under each name, from a page of the app's origin. No two are the same. */
const seedPhotos = (page, names, [width, height] = [640, 480]) =>
  page.evaluate(
    async ({ names, width, height }) => {
      const opening = indexedDB.open('cosmetics-photos');
      opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      for (const [index, name] of names.entries()) {
        for (let spot = 0; spot < 400; spot += 1) {
          context.fillStyle = `hsl(${index * 47 + spot} 50% ${40 + (spot % 40)}%)`;
          context.fillRect((spot * 97) % width, (spot * 61) % height, 120 - (spot % 110), 80);
        }
        const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
        const writing = opening.result.transaction('photos', 'readwrite');
        writing.objectStore('photos').put(blob, name);
        await new Promise((resolve) => (writing.oncomplete = resolve));
      }
      opening.result.close();
    },
    { names, width, height },
  );

module.exports = { seedPhotos };
