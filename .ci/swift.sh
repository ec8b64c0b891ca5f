# shellcheck shell=bash
# Sourced by .ci/run. Debian 12 has no Swift 6, so install_swift installs Debian 13's compiler in a
# chroot, and puts `swift` and `swiftc` wrappers that enter it on PATH.

SWIFT_ROOT=/opt/swift-trixie
SWIFT_WRAPPER_DIRECTORY=/usr/local/bin

get_debian_mirror() {
  # shellcheck disable=SC2016 # apt expands the field name.
  apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | sort -u | sed -n 1p
}

create_swift_root() {
  export DEBIAN_FRONTEND=noninteractive
  apt-get install -y -qq --no-install-recommends debootstrap debian-archive-keyring >/dev/null
  rm -rf --one-file-system "$SWIFT_ROOT"
  unshare --mount debootstrap --variant=minbase --include=ca-certificates \
    trixie "$SWIFT_ROOT" "$(get_debian_mirror)" >/dev/null
  chroot "$SWIFT_ROOT" apt-get install -y -qq --no-install-recommends \
    swiftlang swiftlang-dev git libc6-dev libstdc++-14-dev >/dev/null
  chroot "$SWIFT_ROOT" apt-get clean
  touch "$SWIFT_ROOT/.installed"
}

# The wrapper mounts the current Git work tree at the same path inside the chroot. The mounts are
# in a private namespace, which ends with the command.
write_swift_wrapper() {
  local command_name=$1
  cat >"$SWIFT_WRAPPER_DIRECTORY/$command_name" <<WRAPPER
#!/usr/bin/env -S unshare --mount bash
set -euo pipefail
work_tree=\$(git rev-parse --show-toplevel 2>/dev/null || pwd -P)
for directory in /proc /dev "\$work_tree"; do
  mount --rbind --mkdir "\$directory" "$SWIFT_ROOT\$directory"
done
exec chroot "$SWIFT_ROOT" env --chdir="\$(pwd -P)" HOME=/root TMPDIR=/tmp PATH=/usr/bin $command_name "\$@"
WRAPPER
  chmod +x "$SWIFT_WRAPPER_DIRECTORY/$command_name"
}

install_swift() {
  if [ ! -e "$SWIFT_ROOT/.installed" ]; then
    create_swift_root
  fi
  write_swift_wrapper swift
  write_swift_wrapper swiftc
  swift --version
}
