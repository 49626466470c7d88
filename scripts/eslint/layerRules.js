/** Directories of src/ in import order: a layer imports only the layers after it. */
const LAYERS = [
    "navigation",
    "screens",
    "components",
    "hooks",
    "context",
    "store",
    "i18n",
    "styles",
    "domain",
    "storage",
    "models",
    "utils",
];

function getLayerPath(layer) {
    return `./src/${layer}`;
}

const directionZones = LAYERS.slice(1).map((layer, index) => ({
    target: getLayerPath(layer),
    from: LAYERS.slice(0, index + 1).map(getLayerPath),
    message: `Imports point one way: ${LAYERS.join(" → ")}.`,
}));

const layerZones = [
    ...directionZones,
    {
        target: [...LAYERS.map(getLayerPath), "./src/AppRoot.tsx", "./src/initializeApp.ts"],
        from: ["./src/services", "./modules"],
        message: "Only an entry point imports src/services, and only src/services imports modules/.",
    },
    {
        target: "./src/services",
        from: LAYERS.slice(0, LAYERS.indexOf("models")).map(getLayerPath),
        message: "src/services imports only models, utils and modules/.",
    },
    {
        target: ["./src", "./modules", "./index.tsx"],
        from: ["./dev", "./test", "./bench"],
        message: "Production code must not import dev/, test/ or bench/.",
    },
];

const frameworkImportRestriction = {
    patterns: [
        {
            regex: "^(react|expo|@expo|@react-native|@react-navigation|@reduxjs|nativewind)",
            allowTypeImports: true,
            message: "This layer is plain TypeScript and must not import React, React Native or Expo.",
        },
    ],
};

module.exports = { layerZones, frameworkImportRestriction };
