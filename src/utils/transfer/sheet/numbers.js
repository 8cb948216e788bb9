/**
 * A number as text that the form's readers cannot take for thousands: 1.125 becomes 1.1250.
 * @param {string} digits With a point for its decimals.
 */
export const unambiguous = (digits) =>
  /^[1-9]\d{0,2}\.\d{3}$/.test(digits) ? `${digits}0` : digits;
