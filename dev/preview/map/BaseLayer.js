import { useQuery } from "@tanstack/react-query";
import { geoPath } from "d3-geo";
import { memo } from "react";
import { feature } from "topojson-client";
import atlas from "world-atlas/countries-10m.json";

import { buildQueryOptions } from "~/network/queries";
import { fontFamilies, useTheme } from "~/theme";
import { darkMapColors, lightMapColors } from "~/theme/mapColors";

const NEIGHBOUR_NAMES = "Argentina Bolivia Brazil Paraguay Peru Uruguay";
const EARTH_RADIUS_KM = 6371;
const INHABITANTS_PER_SQUARE_KM = 7000;
const LABEL_CLEARANCE = { x: 92, y: 40 };
const MIN_SCALE_OF_TOWNS = 20_000;

function getCountries(names) {
  const geometries = atlas.objects.countries.geometries.filter((geometry) =>
    names.split(" ").includes(geometry.properties.name),
  );
  return feature(atlas, { type: "GeometryCollection", geometries });
}

const chile = getCountries("Chile");
const neighbours = getCountries(NEIGHBOUR_NAMES);

/** Returns the communes in view, largest first, with the radius of their built-up area. */
function projectTowns(communes, projection, { width, height }) {
  const pixelsPerKm = projection.scale() / EARTH_RADIUS_KM;
  return communes
    .map(({ name, lat, lng, population }) => {
      const [x, y] = projection([lng, lat]);
      const radiusKm = Math.sqrt(
        population / INHABITANTS_PER_SQUARE_KM / Math.PI,
      );
      return { name, x, y, radius: radiusKm * pixelsPerKm };
    })
    .filter(
      ({ x, y, radius }) =>
        x > -radius && x < width + radius && y > -radius && y < height + radius,
    )
    .sort((a, b) => b.radius - a.radius);
}

function dropOverlappingLabels(towns) {
  const labels = [];
  for (const town of towns) {
    const isOverlapping = labels.some(
      ({ x, y }) =>
        Math.abs(x - town.x) < LABEL_CLEARANCE.x &&
        Math.abs(y - town.y) < LABEL_CLEARANCE.y,
    );
    if (!isOverlapping) {
      labels.push(town);
    }
  }
  return labels;
}

/** Stands in for map tiles: Natural Earth's borders, and the communes as towns. */
export default memo(function BaseLayer({ projection, size }) {
  const { dark, colors } = useTheme();
  const { water, land, border } = dark ? darkMapColors : lightMapColors;
  const { data: communes = [] } = useQuery({
    ...buildQueryOptions("/communes"),
    staleTime: Infinity,
  });
  const drawPath = geoPath(projection).digits(1);
  const towns = projectTowns(communes, projection, size);
  const isCityZoom = projection.scale() >= MIN_SCALE_OF_TOWNS;

  return (
    <svg aria-hidden {...size} style={{ background: water }}>
      <g stroke={border} strokeWidth={0.7} strokeLinejoin="round">
        <path d={drawPath(neighbours)} fill={colors.background} />
        <path d={drawPath(chile)} fill={land} />
      </g>
      {isCityZoom && (
        <g fill={border} opacity={0.2}>
          {towns.map(({ name, x, y, radius }) => (
            <circle key={name} cx={x} cy={y} r={radius} />
          ))}
        </g>
      )}
      <g
        fill={colors.secondaryText}
        fontFamily={fontFamilies.semibold}
        fontSize={isCityZoom ? 12 : 10}
        textAnchor={isCityZoom ? "middle" : "start"}
      >
        {dropOverlappingLabels(towns).map(({ name, x, y }) => (
          <text key={name} x={isCityZoom ? x : x + 14} y={y + 4}>
            {name}
          </text>
        ))}
      </g>
    </svg>
  );
});
