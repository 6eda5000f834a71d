/** The path of every property and array element in `value`, at any depth. */
export function listFieldPaths(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

/** A copy of `value` that has `replacement` at `path`. */
export function replaceField(value, path, replacement) {
  const copy = structuredClone(value);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], copy);
  parent[path.at(-1)] = replacement;
  return copy;
}
