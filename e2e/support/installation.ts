import { getPorts } from '../../dev/runner/settings';

/** The addresses of the installation under test: `npm run dev`, or the one that globalSetup started. */
export function getInstallationUrls() {
  const ports = getPorts(Number(process.env.E2E_PORT));
  return {
    // The exported preview has its page at the root.
    preview: `http://localhost:${ports.preview}${process.env.E2E_PREVIEW_PATH ?? '/preview.html'}`,
    api: `http://localhost:${ports.api}`,
    tools: `http://localhost:${ports.tools}`,
  };
}
