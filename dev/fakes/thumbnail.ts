const BARS = [120, 176, 146, 216, 160, 100].map(
  (height, index) =>
    `<rect x="${56 + index * 87}" y="${456 - height}" width="68" height="${height}" fill="#4A7FE0"/>`,
);

/** The first page of a report, served for every item that has a thumbnail. */
export const THUMBNAIL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="616" height="800" viewBox="0 0 616 800" font-family="sans-serif">
  <rect width="616" height="800" fill="#FFFFFF"/>
  <text x="56" y="90" font-size="34" font-weight="bold" fill="#161B24">Q1 2027 budget</text>
  <text x="56" y="136" font-size="18" fill="#566173">Prepared by Finance for the January board meeting.</text>
  <text x="56" y="164" font-size="18" fill="#566173">Spending stays within 2% of last quarter.</text>
  ${BARS.join("")}
</svg>`;
