import { builtinModules } from "node:module";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";
import { importDirection } from "./scripts/import-direction.js";

const APP_TESTS = ["**/*.test.{ts,tsx}", "src/test/**"];

export default defineConfig(
  globalIgnores(["dist", "assets", ".expo", "android", "ios", "test-results", "playwright-report", "expo-env.d.ts"]),
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // Metro takes fonts, pictures and sounds through require().
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(otf|ttf|png|jpg|m4a|mp3)$"] }],
    },
  },
  {
    files: ["**/*.cjs", ...APP_TESTS],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["{src,server/src,domain/src,mock}/**/*.{ts,tsx}"],
    ignores: APP_TESTS,
    plugins: { project: { rules: { "import-direction": importDirection } } },
    rules: { "project/import-direction": "error" },
  },
  {
    files: ["domain/src/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: builtinModules,
          patterns: [{ regex: "^(node:|react|expo)", message: "The domain is pure TypeScript: no Node, no React." }],
        },
      ],
    },
  },
);
