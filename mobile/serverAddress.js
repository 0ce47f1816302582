/** The server that a phone build talks to. Throws rather than let a build go without one. */
function serverAddress() {
  const given = process.env.EXPO_PUBLIC_API_URL ?? '';
  const url = URL.canParse(given) ? new URL(given) : null;
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url;
  throw new Error(
    'A phone build needs EXPO_PUBLIC_API_URL: the server’s address with no path, such as ' +
      `https://classbook.example. It is ${given ? `“${given}”` : 'not set'}.`,
  );
}

module.exports = { serverAddress };
