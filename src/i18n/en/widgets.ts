const IOS_HOME_STEPS = {
  first: 'Touch and hold an empty spot on your Home Screen.',
  second: 'Tap Edit, then Add Widget. On iOS 17, tap +.',
  third: 'Search for Tane, swipe to the widget you like and tap Add Widget.',
};

const ANDROID_HOME_STEPS = {
  first: 'Touch and hold an empty spot on your Home Screen.',
  second: 'Tap Widgets, find Tane and drag a widget into place.',
  third: 'To resize it, touch and hold it, then drag its edges.',
};

export const widgets = {
  captions: { minutes: '/ %{goal} min', questions: '/ %{goal} questions', questionsWithoutGoal: 'solved' },
  labels: {
    minutes: '%{value} of %{goal} minutes',
    questions: '%{value} of %{goal} questions',
    questionsWithoutGoal: 'Questions solved: %{value}',
  },
  buttons: {
    log: 'Log',
    logAction: 'Open the question counter',
    correctAction: 'Add a correct answer',
    wrongAction: 'Add a wrong answer',
  },
  messages: {
    signedOut: { title: 'Sign in to Tane', body: 'Your goals and streak will show here.' },
    noData: { title: 'Let’s get started', body: 'Open Tane to finish setting up.' },
    noGoal: { title: 'Set a daily goal', body: 'Then watch your rings fill up here.' },
    noSubject: { title: 'Add a subject', body: 'Then count your answers right here.' },
    coach: { title: 'Your students', body: 'Open Tane to see how they are doing.' },
  },
  timer: {
    channelName: 'Lock Screen timer',
    breakSubtitle: 'Time to rest',
    expired: {
      work: 'Done! Tap to log questions',
      stopwatch: 'Still studying? Tap to go on',
      shortBreak: 'Break is over',
      longBreak: 'Long break is over',
      paused: 'Ended after a long pause',
    },
  },
  help: {
    location: 'Where to add widgets',
    home: 'Home Screen',
    lock: 'Lock Screen',
    coachNotice: 'Widgets show a student’s own progress. With a coach account they are a shortcut to your students.',
    names: { SmallProgress: 'Progress', MediumProgress: 'Progress and shortcuts', QuestionCounter: 'Question counter' },
    summaries: {
      SmallProgress: 'Today’s minutes, questions and streak.',
      MediumProgress: 'Adds your exam countdown, and starts a block in one tap.',
      QuestionCounter: 'Counts answers for your last subject without opening Tane.',
    },
    pin: 'Add to Home Screen: %{name}',
    pinUnavailable: 'This phone can’t add it from here. Follow the steps on this page.',
    ringTitle: 'Streak ring',
    ringSummary: 'Fills as you near today’s goal. The wide one shows minutes and questions.',
    timerTitle: 'Running timer',
    timerSummary: 'Appears by itself when you start a block, and keeps counting with the phone locked.',
    stepsTitle: 'How to add them',
    iosRequirement: 'Widgets and the Lock Screen timer need iOS 17 or later.',
    // Turkish addresses coaches formally, so `coachHome` differs from `home` there.
    steps: {
      ios: {
        home: IOS_HOME_STEPS,
        coachHome: IOS_HOME_STEPS,
        lock: {
          first: 'Touch and hold your Lock Screen, then tap Customize.',
          second: 'Tap the widget area or the date, and choose Tane.',
          third: 'For the timer, keep Live Activities on for Tane in Settings.',
        },
      },
      android: {
        home: ANDROID_HOME_STEPS,
        coachHome: ANDROID_HOME_STEPS,
        lock: {
          first: 'Allow notifications for Tane.',
          second: 'In your phone’s settings, let notifications show on the Lock Screen.',
          third: 'Start a block and lock your phone.',
        },
      },
    },
  },
};
