import type { Decimal, Id } from './basics';

export type ListKind = 'categories' | 'paymentMethods';

/**
 * A removed entry keeps its record, because another device or a backup can still hold expenses that point at it.
 * They pass to its heir. Without one they keep it, and it is listed again for as long as they do.
 */
export interface Removal {
  /** `merged` when two devices made it under one name. */
  removedAs: 'deleted' | 'merged' | null;
  heirId: Id | null;
}

export interface ListEntry extends Removal {
  id: Id;
  name: string;
  sortOrder: number;
}

export interface Category extends ListEntry {
  /** An Ionicons glyph name. */
  icon: string;
  color: string;
}

export interface PaymentMethod extends ListEntry {
  aliases: string[];
  /** Null until it has been marked either way. Read it with `isCashMethod`. */
  isCash?: boolean | null;
  /** The percentage that it adds to a purchase in foreign currency. */
  foreignFee?: Decimal | null;
}
