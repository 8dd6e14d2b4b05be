import { DerbyScreen } from '../screens/games/DerbyScreen';
import { GamesScreen } from '../screens/games/GamesScreen';
import { StreetballScreen } from '../screens/games/StreetballScreen';
import { StreetBasesScreen } from '../screens/games/StreetBasesScreen';

export const gamesScreens = {
  Streetball: StreetballScreen,
  StreetBases: StreetBasesScreen,
  Derby: DerbyScreen,
};

export const gamesTabs = { Games: GamesScreen };
