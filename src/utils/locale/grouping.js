/** @type {(mark: string) => (number: number) => string} */
export const groupedWith = (mark) => (number) => String(number).replace(/\B(?=(\d{3})+$)/g, mark);
