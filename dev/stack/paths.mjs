import path from 'node:path';

// npm runs every script from the repository root.
export const ROOT_DIRECTORY = process.cwd();
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_EXECUTABLE = path.join(
  SERVER_DIRECTORY,
  '.venv/bin/python',
);
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');
export const CA_FILE = path.join(ROOT_DIRECTORY, 'dev/.certs/ca.pem');
export const CERTIFICATE_FILE = path.join(
  ROOT_DIRECTORY,
  'dev/.certs/localhost.pem',
);
