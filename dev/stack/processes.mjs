import { spawn } from 'node:child_process';

// In both scripts, `read` returns when the pipe on stdin closes. The kernel closes it when this
// process ends, even by SIGKILL, so no signal handler is needed.
const KILL_GROUP_ON_EOF =
  'exec 3<&0; (read _ <&3; kill -KILL 0) & exec "$@" </dev/null';
const RUN_ON_EOF = 'read _; exec "$@"';

function spawnScript(script, argv, { directory, environment, output }) {
  return spawn('sh', ['-c', script, 'sh', ...argv], {
    cwd: directory,
    env: environment,
    stdio: ['pipe', output, output],
    detached: true,
  });
}

/** Runs `argv` in a new process group, which is killed when its `stdin` or this process ends. */
export function spawnProcessGroup(argv, options) {
  return spawnScript(KILL_GROUP_ON_EOF, argv, options);
}

/** Returns a process that runs `argv` only when its `stdin` or this process ends. */
export function spawnCleanupProcess(argv, options) {
  return spawnScript(RUN_ON_EOF, argv, options);
}
