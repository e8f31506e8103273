#!/bin/sh
# Lets a Debug build reach Metro and the development server over HTTP. Release builds keep
# Info.plist as committed, which permits HTTPS only.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string "This debug build connects to the development server on your network." "$info_plist"
fi
