/** Ionicons glyphs, by the name that a screen reader gives them. */
export const CATEGORY_ICONS = {
  Meal: 'restaurant-outline',
  Cup: 'cafe-outline',
  Bus: 'bus-outline',
  Car: 'car-outline',
  Plane: 'airplane-outline',
  Bed: 'bed-outline',
  Bag: 'bag-handle-outline',
  Ticket: 'ticket-outline',
  Gift: 'gift-outline',
  Heart: 'heart-outline',
  Book: 'book-outline',
  Tools: 'construct-outline',
  Medicine: 'medkit-outline',
  Phone: 'call-outline',
  Document: 'document-text-outline',
  Shapes: 'shapes-outline',
} as const;

/** Given out in turn to the user's own categories. */
export const CATEGORY_COLORS = ['#a855f7', '#eab308', '#06b6d4', '#ef4444', '#84cc16', '#6366f1'] as const;
