import type { LifeTopicSource } from '../../domain/contentSources';
import banking from './life_banking.json';
import documents from './life_documents.json';
import emergencies from './life_emergencies.json';
import farFromHome from './life_far_from_home.json';
import healthcare from './life_healthcare.json';
import motorVehicleOffice from './life_motor_vehicle_office.json';
import paycheck from './life_paycheck.json';
import renting from './life_renting.json';
import sendingMoney from './life_sending_money.json';
import shopping from './life_shopping.json';
import socialCues from './life_social_cues.json';
import tipping from './life_tipping.json';

export const lifeTopics: LifeTopicSource[] = [
  banking,
  healthcare,
  emergencies,
  paycheck,
  sendingMoney,
  documents,
  renting,
  tipping,
  motorVehicleOffice,
  shopping,
  socialCues,
  farFromHome,
];
