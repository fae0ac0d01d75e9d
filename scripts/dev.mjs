// Starts the API, Metro and the browser preview. Ctrl-C, or the exit of one, stops all three.
import concurrently from 'concurrently';

const { API_PORT = 8000, METRO_PORT = 8081, PREVIEW_PORT = 5173 } = process.env;

console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}/preview/
  API      http://127.0.0.1:${API_PORT}
  Metro    http://127.0.0.1:${METRO_PORT}
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'poetry -C server run python -m dev serve' },
    { name: 'metro', command: `react-native start --no-interactive --port ${METRO_PORT}` },
    { name: 'preview', command: 'npm run --silent preview' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue', 'magenta'] },
);

result.catch(() => {
  process.exitCode = 1;
});
