import { useQuery } from "@tanstack/react-query";
import { geoGraticule, geoPath } from "d3-geo";
import { memo } from "react";
import { feature } from "topojson-client";
import atlas from "world-atlas/countries-10m.json";

import { buildQueryOptions } from "~/network/queries";
import { fontFamilies, useTheme } from "~/theme";
import { darkMapColors, lightMapColors } from "~/theme/mapColors";

const NEIGHBOUR_NAMES = "Argentina Bolivia Brazil Paraguay Peru Uruguay";
const GRID_STEP_DEGREES = 0.01;
const LABEL_CLEARANCE = { x: 92, y: 40 };
const REGION_SCALE = 2500;
const CITY_SCALE = 50_000;

function getCountries(names) {
  const geometries = atlas.objects.countries.geometries.filter((geometry) =>
    names.split(" ").includes(geometry.properties.name),
  );
  return feature(atlas, { type: "GeometryCollection", geometries });
}

const chile = getCountries("Chile");
const neighbours = getCountries(NEIGHBOUR_NAMES);

/** Returns the names in view, largest commune first, without those that would overlap. */
function placeLabels(communes, projection, { width, height }) {
  const labels = [];
  for (const commune of communes.toSorted(
    (a, b) => b.population - a.population,
  )) {
    const [x, y] = projection([commune.lng, commune.lat]);
    const isInView = x > 0 && x < width && y > 0 && y < height;
    const isOverlapping = labels.some(
      (label) =>
        Math.abs(label.x - x) < LABEL_CLEARANCE.x &&
        Math.abs(label.y - y) < LABEL_CLEARANCE.y,
    );
    if (isInView && !isOverlapping) {
      labels.push({ name: commune.name, x, y });
    }
  }
  return labels;
}

function buildGrid(projection, { width, height }) {
  return geoGraticule()
    .extent([projection.invert([0, height]), projection.invert([width, 0])])
    .step([GRID_STEP_DEGREES, GRID_STEP_DEGREES])();
}

function isRegionalCapital({ code }) {
  return code.endsWith("101");
}

/** Stands in for map tiles: Natural Earth's borders, commune names, and a grid of about 1 km. */
export default memo(function BaseLayer({ projection, size }) {
  const { dark, colors } = useTheme();
  const { water, land, border } = dark ? darkMapColors : lightMapColors;
  const { data: communes = [] } = useQuery({
    ...buildQueryOptions("/communes"),
    staleTime: Infinity,
  });
  const drawPath = geoPath(projection).digits(1);
  const isCityZoom = projection.scale() >= CITY_SCALE;
  const labelledCommunes =
    projection.scale() >= REGION_SCALE
      ? communes
      : communes.filter(isRegionalCapital);

  return (
    <svg aria-hidden {...size} style={{ background: water }}>
      <g stroke={border} strokeWidth={0.7} strokeLinejoin="round">
        <path
          d={drawPath(neighbours)}
          fill={dark ? colors.surface : colors.background}
        />
        <path d={drawPath(chile)} fill={land} />
        {isCityZoom && (
          <path
            d={drawPath(buildGrid(projection, size))}
            fill="none"
            opacity={0.45}
          />
        )}
      </g>
      <g
        fill={colors.secondaryText}
        fontFamily={fontFamilies.semibold}
        fontSize={isCityZoom ? 13 : 10}
        textAnchor={isCityZoom ? "middle" : "start"}
      >
        {placeLabels(labelledCommunes, projection, size).map(
          ({ name, x, y }) => (
            <text key={name} x={isCityZoom ? x : x + 16} y={y + 4}>
              {name}
            </text>
          ),
        )}
      </g>
    </svg>
  );
});
