export function PaymentMethodsScreen() {
  return null;
}
