export { CSV_HEADER, csvLines } from '@/lib/domain/csv/expensesCsv';
export { handoversCsv } from '@/lib/domain/csv/handoversCsv';
