const COUNT = new Intl.NumberFormat("en-US");

export function formatCount(count: number): string {
  return COUNT.format(count);
}

export function formatImpactFactor(impactFactor: number | null): string {
  if (impactFactor === null) return "—";
  return impactFactor < 0.1 ? "<0.1" : impactFactor.toFixed(1);
}
