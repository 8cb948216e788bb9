// One chunk for all that uses fflate: if two chunks shared it, it would load ahead of every screen.
export { writeArchive } from '@/utils/backup/archive';
export { readXlsx } from '@/utils/spreadsheet/workbook';
export { zipEntries } from './zipEntries';
