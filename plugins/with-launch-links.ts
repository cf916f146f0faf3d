import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const CLEAR_REPLAYED_LINK = {
  tag: 'clear-replayed-link',
  anchor: /super\.onCreate\(/,
  newSrc: `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.data = null`,
};

const STORE_NEW_LINK = {
  tag: 'store-new-link',
  anchor: /override fun onCreate\(/,
  newSrc: `\
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
};

/**
 * After Android has ended the process, it recreates the activity with the intent that first started it and delivers
 * a new link before JavaScript listens. React Native would then replay an old Focus link and drop the new one.
 */
const withLaunchLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const file = activityConfig.modResults;
    for (const insertion of [CLEAR_REPLAYED_LINK, STORE_NEW_LINK]) {
      const result = CodeGenerator.mergeContents({ ...insertion, src: file.contents, offset: 0, comment: '//' });
      file.contents = result.contents;
    }
    return activityConfig;
  });

export default withLaunchLinks;
