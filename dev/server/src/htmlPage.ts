import escapeHtml from 'escape-html';

const STYLE = `
  body { margin: 0 auto; max-width: 420px; padding: 24px 16px; background: #0b1118; color: #f4f8fc;
         font: 15px/22px Roboto, system-ui, sans-serif; }
  h1 { font-size: 28px; line-height: 34px; font-weight: 900; }
  p, small { color: #b4c3d4; }
  .card { display: block; box-sizing: border-box; width: 100%; margin: 12px 0; padding: 16px;
          border: 1px solid #5f7590; border-radius: 16px; background: #151f2b; color: inherit;
          font: inherit; text-align: left; text-decoration: none; overflow-wrap: anywhere; }
  .card strong { display: block; color: #3cc4f0; font-size: 18px; }`;

/** A page of one of the stand-ins. `body` is HTML, with its values already escaped. */
export function htmlPage(title: string, body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title><style>${STYLE}</style>
<main><h1>${escapeHtml(title)}</h1>${body}</main></html>`;
}
