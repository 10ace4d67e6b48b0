import { GridLayer, point } from 'leaflet';

const LIGHT_COLORS = {
  land: '#ECEFE9',
  street: '#FFFFFF',
  park: '#D2E7CB',
  highway: '#FBE2A2',
  river: '#BBDCF4',
};
const DARK_COLORS = {
  land: '#171F2A',
  street: '#263140',
  park: '#18322A',
  highway: '#4C4631',
  river: '#123555',
};

// Geometry is in map units: pixels at REFERENCE_ZOOM, measured from ORIGIN.
const ORIGIN = { lat: 39.8, lng: -89.65 };
const REFERENCE_ZOOM = 12;
const ROTATION_RADIANS = -0.1;
const BLOCK_SIZE_PIXELS = 32;
const STREET_LENGTH_IN_BLOCKS = 4;
const PARK_SIZE = 64;
const HIGHWAY_SPACING = 448;
const RIVER_SPACING = 1400;

/** A repeatable pseudo-random number in [0, 1), so that adjacent tiles agree. */
function getNoise(x, y) {
  const value = Math.sin(x * 12.9898 + y * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

/** The multiples of `step` that cover `radius` around `center`. */
function getMultiples({ center, radius, step }) {
  const firstIndex = Math.floor((center - radius) / step);
  const length = Math.ceil((2 * radius) / step) + 2;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

function strokeLine({ context, scale }, { points, color, widthPixels }) {
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.strokeStyle = color;
  context.lineWidth = widthPixels / scale;
  context.stroke();
}

function drawParks({ context, x, y, radius }, color) {
  context.fillStyle = color;
  for (const left of getMultiples({ center: x, radius, step: PARK_SIZE })) {
    for (const top of getMultiples({ center: y, radius, step: PARK_SIZE })) {
      if (getNoise(left, top + 1) < 0.05) {
        context.fillRect(left, top, PARK_SIZE, PARK_SIZE * 0.7);
      }
    }
  }
}

function drawVerticalStreets(view, color) {
  const { x, y, radius, scale } = view;
  const blockSize = BLOCK_SIZE_PIXELS / scale;
  const length = blockSize * STREET_LENGTH_IN_BLOCKS;
  for (const gridX of getMultiples({ center: x, radius, step: blockSize })) {
    const left = gridX + getNoise(gridX, 1) * blockSize * 0.6;
    const widthPixels = getNoise(gridX, 2) < 0.25 ? 4 : 2;
    for (const top of getMultiples({ center: y, radius, step: length })) {
      if (getNoise(gridX, top) > 0.15) {
        const points = [
          [left, top],
          [left, top + length],
        ];
        strokeLine(view, { points, color, widthPixels });
      }
    }
  }
}

function drawVerticalCurves(view, { spacing, getOffset, color, widthPixels }) {
  const { x, y, radius, scale } = view;
  const ys = getMultiples({ center: y, radius, step: 4 / scale });
  const lefts = getMultiples({
    center: x,
    radius: radius + spacing,
    step: spacing,
  });
  for (const left of lefts) {
    const points = ys.map(top => [left + getOffset(top), top]);
    strokeLine(view, { points, color, widthPixels });
  }
}

/** Runs `draw` again with the axes swapped, which makes vertical lines horizontal. */
function drawInBothDirections(view, draw) {
  draw(view);
  view.context.save();
  view.context.transform(0, 1, 1, 0, 0, 0);
  draw({ ...view, x: view.y, y: view.x });
  view.context.restore();
}

function drawScenery(view, colors) {
  drawInBothDirections(view, next => drawVerticalStreets(next, colors.street));
  drawParks(view, colors.park);
  drawVerticalCurves(view, {
    spacing: RIVER_SPACING,
    getOffset: y => 190 - 0.7 * y + 34 * Math.sin(y / 45),
    color: colors.river,
    widthPixels: 24 * Math.sqrt(view.scale),
  });
  drawInBothDirections(view, next =>
    drawVerticalCurves(next, {
      spacing: HIGHWAY_SPACING,
      getOffset: y => -90 + 40 * Math.sin(y / 260),
      color: colors.highway,
      widthPixels: 7,
    }),
  );
}

/** Transforms `context` to map units, and returns the area that the tile shows. */
function createView({ context, offset, tileSize, zoom }) {
  const scale = 2 ** (zoom - REFERENCE_ZOOM);
  context.translate(-offset.x, -offset.y);
  context.rotate(ROTATION_RADIANS);
  context.scale(scale, scale);
  const { width, height } = context.canvas;
  const { x, y } = context
    .getTransform()
    .inverse()
    .transformPoint({ x: width / 2, y: height / 2 });
  return { context, scale, x, y, radius: (0.75 * tileSize) / scale };
}

/** A Leaflet layer of generated streets, which needs no tile server. */
export function createStreetLayer({ map, isDark }) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const StreetLayer = GridLayer.extend({
    createTile({ x, y, z }) {
      const tileSize = this.getTileSize().x;
      const canvas = document.createElement('canvas');
      canvas.width = tileSize * window.devicePixelRatio;
      canvas.height = canvas.width;
      const context = canvas.getContext('2d');
      context.scale(window.devicePixelRatio, window.devicePixelRatio);
      context.fillStyle = colors.land;
      context.fillRect(0, 0, tileSize, tileSize);

      const offset = point(x, y)
        .multiplyBy(tileSize)
        .subtract(map.project(ORIGIN, z));
      drawScenery(createView({ context, offset, tileSize, zoom: z }), colors);
      return canvas;
    },
  });
  return new StreetLayer();
}
