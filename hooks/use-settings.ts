import { useQuery } from "@tanstack/react-query";

import { useAccountScope } from "@/contexts/account-scope-context";
import { useCatalogue } from "@/hooks/use-catalogue";
import { DEFAULT_SETTINGS, orderApps } from "@/lib/settings";
import type { SettingsValues, SuiteApp } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { changeSettings } from "@/store/thunks/outbox";

type Settings = {
  /** The server's settings, or the defaults until they load, with this phone's changes applied. */
  settings: SettingsValues;
  orderedApps: SuiteApp[];
  /** A pending change would be lost if the app closed now. */
  isStorageFull: boolean;
  update: (changes: Partial<SettingsValues>) => void;
  moveApp: (fromIndex: number, toIndex: number) => void;
};

export function useSettings(): Settings {
  const { queries } = useAccountScope();
  const dispatch = useStoreDispatch();
  const { apps } = useCatalogue();
  const { data: serverSettings } = useQuery(queries.settings);
  const changes = useStoreSelector((state) => state.outbox.pendingSettings?.changes);
  const isStorageFull = useStoreSelector((state) => state.outbox.isStorageFull);

  const values = { ...DEFAULT_SETTINGS, ...serverSettings, ...changes };
  const isDefaultAppAvailable = apps.some((app) => app.id === values.defaultAppId);
  const orderedApps = orderApps(apps, values.appOrder);

  return {
    settings: { ...values, defaultAppId: isDefaultAppAvailable ? values.defaultAppId : "all" },
    orderedApps,
    isStorageFull: isStorageFull && changes !== undefined,
    update: (newChanges) => dispatch(changeSettings(newChanges)),
    moveApp: (fromIndex, toIndex) => {
      const appOrder = orderedApps.map((app) => app.id);
      const movedAppIds = appOrder.splice(fromIndex, 1);
      appOrder.splice(toIndex, 0, ...movedAppIds);
      dispatch(changeSettings({ appOrder }));
    },
  };
}
