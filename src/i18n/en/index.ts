import { ai } from './ai';
import { auth } from './auth';
import { coach } from './coach';
import { common } from './common';
import { decks } from './decks';
import { history } from './history';
import { home } from './home';
import { inbox } from './inbox';
import { links } from './links';
import { messages } from './messages';
import { mockExams } from './mock-exams';
import { picker } from './picker';
import { questions } from './questions';
import { settings } from './settings';
import { setup } from './setup';
import { stats } from './stats';
import { subjects } from './subjects';
import { sync } from './sync';
import { tasks } from './tasks';
import { timer } from './timer';
import { widgets } from './widgets';

export const en = {
  ai,
  auth,
  coach,
  common,
  decks,
  history,
  home,
  inbox,
  links,
  messages,
  mockExams,
  picker,
  questions,
  settings,
  setup,
  stats,
  subjects,
  sync,
  tasks,
  timer,
  widgets,
};
