import { dirname, relative, resolve, sep } from "node:path";

const ROOT = resolve(import.meta.dirname, "..");
const APP_BASE = ["components", "theme", "services", "state", "platform", "locales"].map((name) => `src/${name}`);

/** What each part of the project may import, besides itself and `@memorial/domain`. */
const MAY_IMPORT = {
  "src/app": ["src/features", ...APP_BASE],
  "src/features": APP_BASE,
  ...Object.fromEntries(APP_BASE.map((part) => [part, APP_BASE])),
  "server/src": [],
  "domain/src": [],
  mock: [],
};
const SHARED_FILES = ["assets", "package.json"];
const FEATURE_HOMES = ["src/features", "server/src"];
const SERVER_BASE = ["server/src/lib", "server/src/pages"];

const within = (path, folder) => path === folder || path.startsWith(`${folder}/`);
const fromRoot = (path) => relative(ROOT, path).split(sep).join("/");

function featureOf(path) {
  if (SERVER_BASE.some((folder) => within(path, folder))) return undefined;
  const home = FEATURE_HOMES.find((folder) => path.startsWith(`${folder}/`));
  return home && `${home}/${path.slice(home.length + 1).split("/")[0]}`;
}

function objection(importer, target, typesOnly) {
  const part = Object.keys(MAY_IMPORT).find((folder) => within(importer, folder));
  if (!part) return undefined;
  if (![part, ...MAY_IMPORT[part], ...SHARED_FILES].some((folder) => within(target, folder)))
    return within(target, "domain") ? "Import the domain as @memorial/domain." : `${part} may not import ${target}.`;

  const feature = featureOf(target);
  if (!feature || feature === featureOf(importer)) return undefined;
  // The database's schema is put together from each feature's table types.
  if (within(importer, "server/src/lib")) return typesOnly ? undefined : "server/src/lib may not import a feature.";
  return [feature, `${feature}/index`].includes(target) ? undefined : `Reach ${feature} through its index file.`;
}

/** An ESLint rule: routes, then features, then the shared base, then the domain, and never the other way. */
export const importDirection = {
  meta: { type: "problem", schema: [] },
  create(context) {
    function check(node) {
      const name = node.source?.value;
      if (typeof name !== "string" || !/^(\.|@\/)/.test(name)) return;
      const target = name.startsWith("@/")
        ? `src/${name.slice(2)}`
        : fromRoot(resolve(dirname(context.filename), name));
      const typesOnly = (node.importKind ?? node.exportKind) === "type";
      const message = objection(fromRoot(context.filename), target, typesOnly);
      if (message) context.report({ node: node.source, message });
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    };
  },
};
