import { parseServerAddress } from "@/lib/server-address";

it.each([
  ["search.example.com", "https://search.example.com"],
  [" HTTPS://Search.Example.com/ ", "https://search.example.com"],
  ["search.example.com:8443/ninefold/?ref=mail#top", "https://search.example.com:8443/ninefold"],
])("normalises %j", (address, expectedUrl) => {
  expect(parseServerAddress(address, ["https:"]).url).toBe(expectedUrl);
});

it.each([
  [" ", "required"],
  ["http://search.example.com", "insecure"],
  ["ftp://search.example.com", "invalid"],
  ["maya@example.com", "invalid"],
  ["our server", "invalid"],
  ["https://", "invalid"],
])("refuses %j as %s", (address, expectedError) => {
  expect(parseServerAddress(address, ["https:"]).error).toBe(expectedError);
});
