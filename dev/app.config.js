const { name, slug, scheme, version, userInterfaceStyle, experiments } = require("../app.config");

// The dev client is built from the root project, so this project needs no native configuration.
module.exports = {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    experiments,
    platforms: ["ios", "android", "web"],
};
