export const LOOKUP_HOME_PAGE = 'https://world.openbeautyfacts.org';

// The service names a product once for each language that it has, and sends only those asked for.
export const NAME_FIELDS = 'en fr de es it ja ko zh pt nl pl ru tr ar'
  .split(' ')
  .map((language) => `product_name_${language}`);

export const LOOKUP_FIELDS = ['brands', 'product_name', ...NAME_FIELDS];
