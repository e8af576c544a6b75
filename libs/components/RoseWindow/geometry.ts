/** SVG path data of the window, in a 200 x 200 viewBox centered on the origin. */

const PETAL_COUNT = 12;
const PETAL_INDEXES = Array.from({ length: PETAL_COUNT }, (_, index) => index);

/** Formats a point of the upright petal after rotation to its position. */
type PointFormatter = (x: number, y: number) => string;

function repeatAroundCenter(
  drawShape: (formatPoint: PointFormatter) => string,
  petalIndexes = PETAL_INDEXES,
): string {
  return petalIndexes
    .map(petalIndex => {
      const angle = (2 * Math.PI * petalIndex) / PETAL_COUNT;
      const sin = Math.sin(angle);
      const cos = Math.cos(angle);
      return drawShape(
        (x, y) =>
          `${(x * cos - y * sin).toFixed(2)} ${(x * sin + y * cos).toFixed(2)}`,
      );
    })
    .join('');
}

function drawPetal(formatPoint: PointFormatter): string {
  return [
    `M${formatPoint(-6, -28)}`,
    `L${formatPoint(-14.6, -60)}`,
    `C${formatPoint(-17, -72)} ${formatPoint(-9, -85)} ${formatPoint(0, -91)}`,
    `C${formatPoint(9, -85)} ${formatPoint(17, -72)} ${formatPoint(14.6, -60)}`,
    `L${formatPoint(6, -28)}Z`,
  ].join('');
}

function drawTracery(formatPoint: PointFormatter): string {
  return [
    `M${formatPoint(-12, -50)}`,
    `C${formatPoint(-13, -63)} ${formatPoint(-2, -66)} ${formatPoint(0, -54)}`,
    `C${formatPoint(2, -66)} ${formatPoint(13, -63)} ${formatPoint(12, -50)}`,
    `M${formatPoint(0, -54)}L${formatPoint(0, -28)}`,
  ].join('');
}

function drawCircle(
  formatPoint: PointFormatter,
  centerY: number,
  radius: number,
): string {
  const arc = `A${radius} ${radius} 0 0 1 `;
  return [
    `M${formatPoint(0, centerY - radius)}`,
    formatPoint(radius, centerY),
    formatPoint(0, centerY + radius),
    formatPoint(-radius, centerY),
    `${formatPoint(0, centerY - radius)}Z`,
  ].join(arc);
}

export const WINDOW_PATHS = {
  evenPetals: repeatAroundCenter(
    drawPetal,
    PETAL_INDEXES.filter(index => index % 2 === 0),
  ),
  oddPetals: repeatAroundCenter(
    drawPetal,
    PETAL_INDEXES.filter(index => index % 2 === 1),
  ),
  tracery: repeatAroundCenter(drawTracery),
  petalCircles: repeatAroundCenter(formatPoint =>
    drawCircle(formatPoint, -71, 6.4),
  ),
  rimCircles: repeatAroundCenter(
    formatPoint => drawCircle(formatPoint, -85, 5),
    PETAL_INDEXES.map(index => index + 0.5),
  ),
};
