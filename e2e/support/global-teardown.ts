import { rmSync } from "node:fs";

import { SERVER_ENVIRONMENT } from "./environment";
import { captureServerCommand } from "./server";

export default function deleteServerData(): void {
  captureServerCommand(["python", "-m", "dev.server", "drop-database"]);
  rmSync(SERVER_ENVIRONMENT.NINEFOLD_MEDIA_DIRECTORY, { recursive: true, force: true });
}
