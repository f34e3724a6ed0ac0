import type { Language } from "@memorial/domain";
import { createHash } from "node:crypto";
import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import type { RequestContext } from "../lib/http";
import { BASE_STYLE } from "./base-style";

export interface PageParts {
  title: string;
  language?: Language;
  head?: ReactNode;
  /** Our own CSS and script, never built from users' text. The policy lets nothing else run, nor a `style` attribute. */
  style?: string;
  script?: string;
  /** A longer script, built from server/browser. */
  scriptUrl?: string;
  body: ReactNode;
}

export interface Page {
  html: string;
  headers: Record<string, string>;
}

const allow = (source: string) => `'sha256-${createHash("sha256").update(source).digest("base64")}'`;

export function renderPage(
  publicUrl: string,
  { title, language = "ko", head, style = "", script, scriptUrl, body }: PageParts,
): Page {
  const css = (BASE_STYLE + style).replace(/\s*\n\s*/g, " ");
  const markup = renderToStaticMarkup(
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="color-scheme" content="only light" />
        <link rel="icon" href="data:," />
        <title>{title}</title>
        {head}
        <style dangerouslySetInnerHTML={{ __html: css }} />
      </head>
      <body>
        {body}
        {script && <script dangerouslySetInnerHTML={{ __html: script }} />}
        {scriptUrl && <script src={scriptUrl} />}
      </body>
    </html>,
  );
  const policy = [
    `default-src 'self' ${publicUrl} data:`,
    `style-src ${allow(css)}`,
    `script-src ${script ? allow(script) : scriptUrl ? "'self'" : "'none'"}`,
    "object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
  ];
  return {
    html: `<!doctype html>${markup}`,
    headers: { "content-type": "text/html; charset=utf-8", "content-security-policy": policy.join("; ") },
  };
}

/** Sets a page's headers and gives its HTML, for a handler to return. */
export function pageAnswer({ reply, settings }: RequestContext, parts: PageParts): string {
  const { html, headers } = renderPage(settings.publicUrl, parts);
  reply.headers(headers);
  return html;
}

/** Sends a browser on to a page after a form post, so that reloading doesn't post again. */
export function redirectAnswer({ reply }: RequestContext, path: string): string {
  reply.code(303).header("location", path);
  return "";
}

export const isFormPost = ({ request }: Pick<RequestContext, "request">): boolean =>
  request.headers["content-type"]?.startsWith("application/x-www-form-urlencoded") ?? false;
