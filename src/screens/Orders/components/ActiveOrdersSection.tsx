export function ActiveOrdersSection() {
  return null;
}
