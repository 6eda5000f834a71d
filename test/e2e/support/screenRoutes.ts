import { createLinking } from "./devModules";

function flattenScreens(screens) {
  return Object.entries(screens).flatMap(([name, entry]) =>
    entry.screens ? flattenScreens(entry.screens) : [{ name, pattern: entry.path ?? entry }],
  );
}

/** Lists every screen of the navigator, with its path parameters taken from `params`. */
export function listScreenRoutes(params) {
  const { path: prefix, screens } = createLinking("").config;
  return flattenScreens(screens).map(({ name, pattern }) => {
    const path = pattern.replace(/:(\w+)\??/g, (_, key) => {
      if (!(key in params)) throw new Error(`params.${key} is required by the screen ${name}`);
      return params[key];
    });
    return { name, path: `/${prefix}/${path}` };
  });
}
