import type { EpisodeSource } from '../../domain/contentSources';
import basesLoaded from './episode_bases_loaded.json';
import firstDay from './episode_first_day.json';
import somethingHurts from './episode_something_hurts.json';
import theBullpen from './episode_the_bullpen.json';
import theCallUp from './episode_the_call_up.json';
import theRoadTrip from './episode_the_road_trip.json';

export const episodes: EpisodeSource[] = [
  firstDay,
  theBullpen,
  theRoadTrip,
  somethingHurts,
  basesLoaded,
  theCallUp,
];
