import account from './account.json';
import audio from './audio.json';
import common from './common.json';
import gestures from './gestures.json';
import guidance from './guidance.json';
import home from './home.json';
import onboarding from './onboarding.json';
import perception from './perception.json';
import plan from './plan.json';
import routes from './routes.json';
import scene from './scene.json';
import settings from './settings.json';
import voice from './voice.json';
import walk from './walk.json';

export default {
  account,
  audio,
  common,
  gestures,
  guidance,
  home,
  onboarding,
  perception,
  plan,
  routes,
  scene,
  settings,
  voice,
  walk,
};
