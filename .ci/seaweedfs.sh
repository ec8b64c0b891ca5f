# shellcheck shell=bash
# Sourced by .ci/run. Installs the S3-compatible store of `test:cluster`, and puts it on PATH.

SEAWEEDFS_PREFIX=/opt/seaweedfs
SEAWEEDFS_VERSION=4.18

install_seaweedfs() {
  if ! compgen -G "$SEAWEEDFS_PREFIX/conda-meta/seaweedfs-$SEAWEEDFS_VERSION-*.json" >/dev/null; then
    # micromamba refuses the directory that an interrupted installation leaves.
    rm -rf "$SEAWEEDFS_PREFIX"
    micromamba create --yes --quiet --prefix "$SEAWEEDFS_PREFIX" \
      --override-channels --channel conda-forge "seaweedfs=$SEAWEEDFS_VERSION"
  fi
  export PATH=$PATH:$SEAWEEDFS_PREFIX/bin
}
