const COUNT = new Intl.NumberFormat("en-US");

export function formatCount(count: number): string {
  return COUNT.format(count);
}

export function formatImpactFactor(impactFactor: number | null): string {
  return impactFactor?.toFixed(1) ?? "—";
}
