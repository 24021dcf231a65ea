const STYLE = `
:root { color-scheme: light dark; --page: #faf9f6; --card: #fff; --line: #e2e8f0; --heading: #0b1e3f; --text: #1e293b;
  --muted: #5b6b82; --on-button: #fff; --tag: #c2410c; --tint: #ffefeb; --danger: #b91c1c; }
@media (prefers-color-scheme: dark) { :root { --page: #081225; --card: #101e38; --line: #24385a; --heading: #f8fafc;
  --text: #e2e8f0; --muted: #a3b1c6; --on-button: #0b1e3f; --tag: #ff9a52; --tint: #3a2213; --danger: #fca5a5; } }
* { box-sizing: border-box; margin: 0; }
body { min-height: 100vh; display: grid; place-items: center; padding: 16px; background: var(--page); color: var(--text);
  font: 15px/1.5 Inter, system-ui, sans-serif; }
main { width: 100%; max-width: 400px; padding: 24px; background: var(--card); border: 1px solid var(--line);
  border-top: 4px solid #ff6b00; border-radius: 16px; }
.tag { display: inline-block; padding: 4px 10px; border-radius: 999px; background: var(--tint); color: var(--tag);
  font-size: 12px; font-weight: 700; }
h1 { margin: 12px 0 4px; color: var(--heading); font-size: 22px; line-height: 1.25; }
p { color: var(--muted); }
label { display: block; margin: 20px 0 6px; color: var(--heading); font-size: 14px; font-weight: 600; }
input, button { width: 100%; height: 52px; border-radius: 12px; font: inherit; font-size: 16px; }
input { padding: 0 16px; border: 1.5px solid #7c8ba1; background: transparent; color: inherit; }
button { margin-top: 20px; border: 0; background: var(--heading); color: var(--on-button); font-weight: 700; cursor: pointer; }
button:active { opacity: 0.8; }
:focus-visible { outline: 2px solid #ff6b00; outline-offset: 2px; }
#hint { margin-top: 6px; font-size: 13px; }
#hint[role] { color: var(--danger); }`;

/** The form posts to the page's own address, so nothing from the request is written into it. */
export function localPage(nameIsMissing: boolean): string {
  const hint = nameIsMissing
    ? '<p id="hint" role="alert">Enter your name.</p>'
    : '<p id="hint">Use the same name next time to open the same account.</p>';
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local sign-in · HVAC Certificates</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
  <span class="tag">Local sign-in · this computer only</span>
  <h1>Sign in to HVAC Certificates</h1>
  <p>This stands in for Apple and Google while the server runs on your own computer. It checks no password.</p>
  <form method="post">
    <label for="name">Your name</label>
    <input id="name" name="name" autocomplete="name" autocapitalize="words" maxlength="80" aria-describedby="hint" required autofocus>
    ${hint}
    <button>Continue</button>
  </form>
</main>
</html>`;
}
