const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

function buildMethods(scheme) {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthRationale(intent)
    super.onNewIntent(intent)
  }

  private fun redirectHealthRationale(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${scheme}://privacy")
    }
  }`;
}

/**
 * Health Connect's privacy link starts MainActivity with one of two actions (up to Android 13, and
 * from 14) and no URL. This turns both into a deep link before React Native reads the intent: in
 * onCreate for a cold start, and in onNewIntent for a warm one.
 */
module.exports = function withHealthRationale(config) {
  return withMainActivity(config, (activityConfig) => {
    const insertions = [
      {
        tag: 'health-rationale-methods',
        anchor: /^class MainActivity/,
        newSrc: buildMethods(config.scheme),
      },
      {
        tag: 'health-rationale-cold-start',
        anchor: /override fun onCreate\(/,
        newSrc: '    redirectHealthRationale(intent)',
      },
    ];
    for (const insertion of insertions) {
      activityConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: activityConfig.modResults.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return activityConfig;
  });
};
