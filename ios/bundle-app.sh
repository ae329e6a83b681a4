#!/bin/bash
# Xcode's bundling phase. React Native's with-environment.sh runs it with NODE_BINARY set.
set -e

# Debug builds load dev/index.js from Metro.
if [[ "$CONFIGURATION" == Debug ]]; then
  exit 0
fi

(cd "$PROJECT_DIR/.." && "$NODE_BINARY" --import tsx scripts/checkReleaseConfig.ts)
"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
