#!/bin/bash
# An Xcode build phase. It writes the Maps key and, in a release, the JavaScript into the app.
set -eo pipefail

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi
cd "$PROJECT_DIR/.."

mode=production
if [[ "$CONFIGURATION" = *Debug* ]]; then
  mode=development
  export SKIP_BUNDLING=1
fi

"$NODE_BINARY" scripts/printBuildSetting.cjs "$mode" EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY \
  >"$CONFIGURATION_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleMapsKey.txt"

CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH PROJECT_ROOT="$PWD" ENTRY_FILE="$PWD/index.js" BUNDLE_COMMAND=export:embed
# Not in CONFIGURATION_BUILD_DIR, where React Native deletes an intermediate map of the same name.
export SOURCEMAP_FILE="$PROJECT_DIR/build/sourcemaps/$MARKETING_VERSION+$CURRENT_PROJECT_VERSION/main.jsbundle.map"
mkdir -p "$(dirname "$SOURCEMAP_FILE")"
"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
