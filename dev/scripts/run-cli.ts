/** `npm run ninefold -- ARGUMENTS`: the server's command line, on the development database. */
import { runServerCommand } from "./poetry";

runServerCommand(["python", "-m", "dev.cli", ...process.argv.slice(2)]);
