// One chunk for all that uses fflate: Metro would load it before Home if two chunks shared it.
export { writeArchive } from './archive';
export { readXlsx } from './workbook';
export { zipEntries } from './zipEntries';
