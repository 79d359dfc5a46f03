import type { Id } from './basics';

export interface Category {
  id: Id;
  name: string;
  /** An Ionicons glyph name. */
  icon: string;
  color: string;
  sortOrder: number;
}

export interface PaymentMethod {
  id: Id;
  name: string;
  aliases: string[];
  sortOrder: number;
}

/** The category that the user last chose for an item. */
export interface ItemCategory {
  /** The item's `foldText`. */
  id: string;
  categoryId: Id;
}
