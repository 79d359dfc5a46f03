// npx tsx test/sync/simulate.ts [histories] [first seed]
import { simulateMany } from './simulation';

const [count = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);

void simulateMany(count, firstSeed).then((totals) => console.table({ histories: count, ...totals }));
