#!/bin/sh
# The "Prepare release" build phase of the Xcode project.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

"$NODE_BINARY" "$SRCROOT/../scripts/check-release-config.mjs" <"$SRCROOT/../.env.production"

# Only debug builds use plain HTTP, for Metro and the local server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
