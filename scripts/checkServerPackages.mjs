import { spawnSync } from 'node:child_process';

const { status } = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import uvicorn']);

if (status !== 0) {
  console.error("The server's packages are missing: run `poetry -C server install`.");
  process.exit(1);
}
