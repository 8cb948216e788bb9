// One chunk for all that uses fflate: if two chunks shared it, it would load ahead of every screen.
export { writeArchive } from './archive';
export { readXlsx } from './workbook';
export { zipEntries } from './zipEntries';
