import measurementData from 'cldr-core/supplemental/measurementData.json';

// In points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
export const PAGE_MARGIN = 42;

const PAPER_BY_REGION: Record<string, string> = measurementData.supplemental.measurementData.paperSize;

export const paperIn = (region: string | null) => (PAPER_BY_REGION[region ?? ''] === 'US-Letter' ? LETTER : A4);
