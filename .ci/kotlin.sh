# Sourced by .ci/run. Installs what `npm run test:native:android` needs, and puts it on PATH.

install_kotlin() {
  local prefix=/opt/pitchkey-kotlin
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends \
    junit4 libgoogle-gson-java >/dev/null
  # From JDK 24, ktlint prints deprecation warnings.
  if [ ! -x "$prefix/bin/kotlinc" ] || [ ! -x "$prefix/bin/ktlint" ]; then
    micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge \
      kotlin=2.3.20 ktlint=1.8.0 openjdk=21
  fi
  # The launchers of both packages read these variables.
  export CONDA_PREFIX=$prefix JAVA_HOME=$prefix/lib/jvm KOTLIN_HOME=$prefix/libexec/kotlin
  export PATH=$PATH:$prefix/bin
}
