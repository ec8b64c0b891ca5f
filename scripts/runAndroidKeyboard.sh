#!/usr/bin/env bash
# Compiles android/keyboard-core without Gradle or the Android SDK, then runs its tests or its benchmark.
# Needs kotlinc, ktlint and java on PATH, and the JARs of Gson and JUnit 4 in JAR_DIRECTORY.
set -euo pipefail
cd "$(dirname "$0")/../android/keyboard-core"

for command_name in kotlinc ktlint java; do
  if ! command -v "$command_name" >/dev/null; then
    echo "$command_name is not on PATH. See docs/android.md." >&2
    exit 1
  fi
done

kotlin_libraries=${KOTLIN_HOME:-$(dirname "$(readlink -f "$(command -v kotlinc)")")/..}/lib
jar_directory=${JAR_DIRECTORY:-/usr/share/java}
output_directory=build/kotlinc
classpath=$(printf '%s:' "$kotlin_libraries"/kotlin-{stdlib,test,test-junit}.jar \
  "$jar_directory"/{gson,junit4,hamcrest}.jar)$output_directory

compile_core() {
  rm -rf "$output_directory"
  mkdir -p "$output_directory"
  # The versions match those of the Gradle build.
  kotlinc -Werror -language-version 2.1 -api-version 2.1 -jvm-target 17 \
    -classpath "$classpath" -d "$output_directory" src/main "$1"
}

case ${1:-} in
  test)
    (cd .. && ktlint --relative '**/src/**/*.kt')
    compile_core src/test
    mapfile -t test_classes < <(find src/test -name '*Test.kt' |
      sed -E 's|^src/test/kotlin/||; s|\.kt$||; s|/|.|g' | sort)
    npm --prefix ../../server run -s with-server -- \
      java -classpath "$classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
    ;;
  bench)
    compile_core src/bench
    java -XX:+UseSerialGC -Xmx30m -classpath "$classpath" app.pitchkey.keyboard.core.BenchmarkKt
    ;;
  *)
    echo "Usage: $0 test|bench" >&2
    exit 1
    ;;
esac
