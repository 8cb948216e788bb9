const LABEL = `
<style>
  #root { box-sizing: border-box; padding-top: 28px; }
  aside { position: fixed; inset: 0 0 auto; background: #ffd75e; color: #000; text-align: center; font: 600 13px/28px system-ui; }
  aside a { color: inherit; padding: 6px; }
</style>
<aside aria-label="Sandbox"><span>Sandbox</span> · nothing is charged · <a href="/controls" target="_blank">Controls</a></aside>`;

const withLabel = (html) => html.replace('</body>', `${LABEL}</body>`);

const controlsPage = (names, done) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Sandbox controls</title>
<body style="font: 16px/1.5 system-ui; max-width: 32em; margin: 2em auto; padding: 0 1em">
<h1>Sandbox controls</h1>
<p>Each browser profile is one device on one pretend Apple Account, which is forgotten when the sandbox stops.
A real build links to the publisher’s terms and privacy policy instead of this page.</p>
<form method="post">${names.map((name) => `<p><button name="do" value="${name}">${name}</button></p>`).join('')}</form>
${done ? `<p role="status">Done: ${done}. The app notices when you return to it.</p>` : ''}`;

module.exports = { controlsPage, withLabel };
