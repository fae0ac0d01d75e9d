const KM_PER_DEGREE_OF_LATITUDE = 111.195;

export function moveNorth({ lat, lng }, distanceKm) {
  return { lat: lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng };
}
