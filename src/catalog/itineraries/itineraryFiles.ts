/** `require()` defers the files until the first call. Their order is that of the itinerary list. */
export function readItineraryFiles(): unknown[] {
  return [
    require('../../../data/itineraries/british-virgin-islands.json'),
    require('../../../data/itineraries/grenadines.json'),
    require('../../../data/itineraries/central-dalmatia.json'),
    require('../../../data/itineraries/ionian.json'),
    require('../../../data/itineraries/saronic-gulf.json'),
    require('../../../data/itineraries/gocek.json'),
    require('../../../data/itineraries/whitsundays.json'),
  ];
}
