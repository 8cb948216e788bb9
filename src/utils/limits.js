export const LIMITS = Object.freeze({
  products: 5000,
  locations: 100,
  shortText: 80,
  locationName: 30,
  notes: 2000,
  paoMonths: 60,
  volume: 100_000,
  photoMegabytes: 25,
  price: 999_999_999,
});
