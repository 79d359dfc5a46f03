import type { createCashService } from '@/lib/services/cash/cashService';
import type { Core } from '@/lib/services/core';
import type { ExpenseService } from '@/lib/services/expenses/expenseService';
import type { createHandoverService } from '@/lib/services/people/handoverService';
import type { createRateService } from '@/lib/services/rates/rateService';

/** The services through which a sentence is carried out. */
export interface VoiceParts {
  expenses: ExpenseService;
  handovers: ReturnType<typeof createHandoverService>;
  cash: ReturnType<typeof createCashService>;
  rates: Pick<ReturnType<typeof createRateService>, 'addExchange' | 'editExchange' | 'removeExchange' | 'fetchDay'>;
}

export type Parts = Core & VoiceParts;
