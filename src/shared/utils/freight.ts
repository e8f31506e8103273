const CONTAINER_NUMBER_PATTERN = /^([A-Z]{4})(\d{6})(\d)$/;
const LANE_SEPARATOR_PATTERN = /\s*(?:->|[→–—])\s*|\s+(?:-|to)\s+/i;

/** "MSKU 123456 5". A value that is not in ISO 6346 form is returned unchanged. */
export function formatContainerNumber(container: string): string {
  const match = CONTAINER_NUMBER_PATTERN.exec(container.replace(/[\s-]/g, '').toUpperCase());
  return match ? match.slice(1).join(' ') : container;
}

/**
 * "Newark → Port" for "Newark-Port". An unspaced hyphen separates stops only when it is the lane's
 * single separator: "Wilkes-Barre-Newark" is ambiguous and is returned unchanged.
 */
export function formatLane(lane: string): string {
  const stops = lane.trim().split(LANE_SEPARATOR_PATTERN);
  if (stops.length > 1) {
    return stops.join(' → ');
  }
  const endpoints = lane.split('-').map(endpoint => endpoint.trim());
  return endpoints.length === 2 && endpoints.every(Boolean) ? endpoints.join(' → ') : lane;
}
