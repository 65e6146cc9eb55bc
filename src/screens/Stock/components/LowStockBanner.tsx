export function LowStockBanner(_props: { businessId: string }) {
  return null;
}
