{# Colors are literal because mail clients do not support CSS custom properties. #}
body, .page { margin: 0; background: #eef2f0; color: #18211d; }
.page { padding: 32px 18px; font: 16px/1.5 "Bricolage Grotesque", -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
.column { max-width: 480px; margin: 0 auto; }
.mark { width: 40px; height: 32px; padding-top: 8px; border-radius: 12px; background: #0a7f57; font-size: 0; line-height: 0; text-align: center; }
.mark-line { width: 22px; height: 3px; margin: 0 auto 4px; border-radius: 2px; background: #f5b84f; }
.mark-bar { display: inline-block; width: 4px; margin: 0 2px; border-radius: 2px; background: #ffffff; vertical-align: bottom; }
.wordmark { padding-left: 12px; font-size: 22px; font-weight: 700; letter-spacing: -0.5px; }
.card { margin-top: 24px; padding: 24px; border-radius: 22px; background: #ffffff; }
h1 { margin: 0; font-size: 26px; line-height: 1.2; letter-spacing: -0.6px; }
p { margin: 16px 0 0; color: #59635e; }
strong { color: #18211d; font-weight: 600; }
a, .accent { color: #0a7f57; }
.caption, .code { font-family: "JetBrains Mono", ui-monospace, Menlo, Consolas, monospace; }
.caption { color: #59635e; font-size: 12px; }
.panel { margin-top: 24px; padding: 16px; border: 1px solid #e3e9e6; border-radius: 16px; background: #f3f6f4; }
.code { font-size: 28px; font-weight: 500; letter-spacing: 3px; -webkit-user-select: all; user-select: all; }
.button { display: block; box-sizing: border-box; width: 100%; margin-top: 24px; padding: 14px 24px; border: 0; border-radius: 26px; background: #0a7f57; color: #ffffff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; }
.centered { text-align: center; }
.note, .footer { font-size: 13.5px; }
.footer { padding: 0 24px; }
@media (prefers-color-scheme: dark) {
  body, .page { background: #14171a; color: #eef1f0; }
  .card { background: #1b2023; }
  p, .caption { color: #a8b0ad; }
  strong { color: #eef1f0; }
  a, .accent { color: #44c391; }
  .panel { border-color: #2c3338; background: #232a2d; }
  .button { background: #44c391; color: #0b1f17; }
}
