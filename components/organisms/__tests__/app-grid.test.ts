import { getColumnCount } from "@/components/organisms/app-grid";

it.each([
  [768, 1, 3],
  [390, 1, 3],
  [360, 1, 3],
  [320, 1, 2],
  [390, 1.3, 2],
  [320, 2, 1],
])("lays out a width of %d at font scale %d in %d columns", (windowWidth, fontScale, expected) => {
  expect(getColumnCount(windowWidth, fontScale)).toBe(expected);
});
