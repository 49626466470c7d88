const { withMainActivity } = require("expo/config-plugins");

const { insertBeforeAnchor } = require("./insertBeforeAnchor");

// expo-share-intent ignores an intent without a type.
const REDELIVERY_GUARD = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (isFromRecents || savedInstanceState != null)) {
      intent.setType(null)
    }
`;

/** Android passes the original intent to an activity that it recreates, which would save a share a second time. */
module.exports = function withoutShareRedelivery(config) {
    return withMainActivity(config, (modConfig) => {
        insertBeforeAnchor(modConfig.modResults, "    super.onCreate(null)", REDELIVERY_GUARD);
        return modConfig;
    });
};
