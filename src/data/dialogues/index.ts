import type { DialogueSource } from '../../domain/contentSources';
import analytics from './analytics.json';
import body from './body.json';
import catching from './catching.json';
import clubhouse from './clubhouse.json';
import dailyLife from './daily_life.json';
import dugout from './dugout.json';
import equipment from './equipment.json';
import firstWords from './first_words.json';
import hitting from './hitting.json';
import infield from './infield.json';
import media from './media.json';
import money from './money.json';
import moundVisit from './mound_visit.json';
import outfield from './outfield.json';
import pitching from './pitching.json';
import rules from './rules.json';
import running from './running.json';
import signs from './signs.json';
import travel from './travel.json';
import weightRoom from './weight_room.json';

// TypeScript widens the unions in JSON to `string`; the content tests check their values.
export const dialoguesByCategory = {
  first_words: firstWords,
  clubhouse,
  dugout,
  hitting,
  pitching,
  mound_visit: moundVisit,
  catching,
  infield,
  outfield,
  running,
  signs,
  rules,
  equipment,
  weight_room: weightRoom,
  body,
  analytics,
  media,
  travel,
  money,
  daily_life: dailyLife,
} as Record<string, DialogueSource[]>;
