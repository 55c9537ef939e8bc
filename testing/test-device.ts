import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { FakeServer } from "@/dev/fakes/server";
import { createFakeServices } from "@/dev/fakes/services";
import type { Services } from "@/lib/services";
import { TestNetwork } from "@/testing/test-network";
import { flushUpdates } from "@/testing/time";

/** A phone and its server. Both outlive a restart of the app. */
export class TestDevice {
  readonly server = new FakeServer();
  readonly network = new TestNetwork(this.server);
  readonly openUrl = jest.fn<Promise<void>, [string]>().mockResolvedValue();
  readonly openBrowser = jest.fn().mockResolvedValue(undefined);
  readonly shareLink = jest.fn().mockResolvedValue(undefined);
  secureStorageValue: string | null = null;
  private connectivityListener?: (isOnline: boolean) => void;
  private readonly appStateListeners = new Set<(state: AppStateStatus) => void>();

  readonly services: Services = {
    ...createFakeServices(this.server),
    fetch: (request) => this.network.fetch(request),
    tokenStorage: {
      read: async () => this.secureStorageValue,
      write: async (value) => {
        this.secureStorageValue = value;
      },
      remove: async () => {
        this.secureStorageValue = null;
      },
    },
    linkOpener: { openUrl: this.openUrl, openBrowser: this.openBrowser },
    shareLink: this.shareLink,
    subscribeToConnectivity: (listener) => {
      this.connectivityListener = listener;
      listener(this.network.isOnline);
      return () => undefined;
    },
  };

  constructor() {
    jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.network.isOnline = isOnline;
    act(() => this.connectivityListener?.(isOnline));
    await flushUpdates();
  }

  async setAppState(state: AppStateStatus): Promise<void> {
    act(() => this.appStateListeners.forEach((listener) => listener(state)));
    await flushUpdates();
  }

  async leaveAndReturn(): Promise<void> {
    await this.setAppState("background");
    await this.setAppState("active");
  }
}
