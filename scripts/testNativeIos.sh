#!/usr/bin/env bash
# Lints and syntax-checks all Swift, then builds KeyboardCore and tests it against a temporary
# server. Needs `swift` and `swiftc` 6 on PATH. Arguments are passed to `swift test`.
set -euo pipefail
cd "$(dirname "$0")/.."

if ! command -v swift >/dev/null; then
  echo "swift is not on PATH. See docs/ios.md." >&2
  exit 1
fi

swift format lint --strict --recursive --parallel \
  ios/Pitchkey ios/PitchkeyKeyboard ios/Shared \
  ios/KeyboardCore/{Package.swift,Sources,Tests,Benchmarks}

# These sources import Apple's frameworks, so only Xcode can type-check them.
find ios/Pitchkey ios/PitchkeyKeyboard ios/Shared -name '*.swift' -exec swiftc -parse {} +

npm --prefix server run -s with-server -- \
  swift test --package-path ios/KeyboardCore -Xswiftc -warnings-as-errors "$@"
