// What the system shows for the app, in each language but English: its name, and why it asks.
const TEXTS = {
  'zh-Hans': [
    '美妆保质期',
    '相机用于识别条形码，以及拍摄你要添加的产品或小票照片。',
    '应用会保存你为产品或小票选择的图片的副本。',
  ],
  ja: [
    'コスメ使用期限',
    'バーコードの読み取りと、コスメやレシートの撮影にカメラを使います。',
    'コスメやレシート用に選んだ写真のコピーを保存します。',
  ],
  ko: [
    '화장품 사용기한',
    '바코드를 읽고 제품이나 영수증 사진을 찍는 데 카메라를 사용해요.',
    '제품이나 영수증용으로 고른 사진의 사본을 저장해요.',
  ],
  es: [
    'Caducidad de cosméticos',
    'La cámara lee los códigos de barras y hace las fotos que añades de un producto o su recibo.',
    'La app guarda una copia de la imagen que elijas para un producto o su recibo.',
  ],
  de: [
    'Kosmetik-Haltbarkeit',
    'Die Kamera liest Barcodes und nimmt die Fotos auf, die du zu einem Produkt oder Kassenbon hinzufügst.',
    'Die App speichert eine Kopie des Bildes, das du für ein Produkt oder einen Kassenbon auswählst.',
  ],
};

/** For the config's `locales`. */
module.exports = Object.fromEntries(
  Object.entries(TEXTS).map(([language, [name, camera, library]]) => [
    language,
    {
      ios: {
        CFBundleDisplayName: name,
        NSCameraUsageDescription: camera,
        NSPhotoLibraryUsageDescription: library,
      },
      android: { app_name: name },
    },
  ]),
);
