import account from './account.json';
import affirmations from './affirmations.json';
import assessments from './assessments.json';
import backup from './backup.json';
import breathing from './breathing.json';
import chat from './chat.json';
import common from './common.json';
import crisis from './crisis.json';
import dataImport from './dataImport.json';
import errors from './errors.json';
import games from './games.json';
import goals from './goals.json';
import grounding from './grounding.json';
import habits from './habits.json';
import health from './health.json';
import journal from './journal.json';
import library from './library.json';
import lock from './lock.json';
import mood from './mood.json';
import onboarding from './onboarding.json';
import patterns from './patterns.json';
import planner from './planner.json';
import reminders from './reminders.json';
import resources from './resources.json';
import safetyPlan from './safetyPlan.json';
import settings from './settings.json';
import summary from './summary.json';
import timers from './timers.json';
import today from './today.json';
import together from './together.json';
import tools from './tools.json';

export const en = {
  account,
  affirmations,
  assessments,
  backup,
  breathing,
  chat,
  common,
  crisis,
  dataImport,
  errors,
  games,
  goals,
  grounding,
  habits,
  health,
  journal,
  library,
  lock,
  mood,
  onboarding,
  patterns,
  planner,
  reminders,
  resources,
  safetyPlan,
  settings,
  summary,
  timers,
  today,
  together,
  tools,
};
