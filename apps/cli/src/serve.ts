import { createServer } from "node:http";
import { parseArgs } from "node:util";
import open from "open";
import sirv from "sirv";

const HOST = "127.0.0.1";
// Saved work belongs to the page's address, so the port never changes by itself.
const DEFAULT_PORT = "4280";

const HELP = `Usage: arduino-learning [--port NUMBER]

Serves Arduino Learning on this computer only, and opens it in your browser.

  --port NUMBER  the port to use (default: $PORT, or ${DEFAULT_PORT})
  --help         show this text

Saved work belongs to the address, so use the same port each time.
Set BROWSER=none to leave the browser closed.`;

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** The port that the command line asks for. Exits on --help and on a mistake. */
export function readPort(): number {
  let values: { port?: string; help?: boolean };
  try {
    ({ values } = parseArgs({
      options: { port: { type: "string" }, help: { type: "boolean", short: "h" } },
    }));
  } catch (error) {
    fail(`${(error as Error).message}\n\n${HELP}`);
  }
  if (values.help) {
    console.log(HELP);
    process.exit(0);
  }
  const text = (values.port ?? (process.env.PORT || DEFAULT_PORT)).trim();
  const port = Number(text);
  if (!/^\d+$/.test(text) || port < 1 || port > 65535)
    fail(`The port must be a number from 1 to 65535, not "${text}".`);
  return port;
}

export function serve(folder: string, port: number): void {
  const url = `http://${HOST}:${port}`;
  const files = sirv(folder, {
    single: true,
    etag: true,
    // A task's address, such as /tasks/1.3, looks like a file name and must still get the app.
    ignores: false,
    setHeaders: (response) => response.setHeader("Cache-Control", "no-cache"),
  });
  createServer(files)
    .on("error", (error: NodeJS.ErrnoException) =>
      fail(
        error.code === "EADDRINUSE"
          ? `Port ${port} is already in use. If Arduino Learning is running, open ${url}\nOtherwise close the other program, or choose a port with --port. Work saved on one port does not show on another.`
          : `Cannot serve on port ${port}: ${error.message}`,
      ),
    )
    .listen(port, HOST, () => {
      console.log(`Arduino Learning is at ${url}\nPress Ctrl+C to stop.`);
      if (process.env.BROWSER !== "none")
        open(url).catch(() => console.log("Open that address in your browser."));
    });
}
