// A phone's screen reader goes by where rows stand, so reused cells need no sorting here.
export { FlashList as List } from '@shopify/flash-list';
