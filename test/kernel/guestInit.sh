#!/bin/busybox sh
# Process 1 of the virtual machine. Each line that arrives on the second serial port is one uhid request in
# hexadecimal. The answer is one line per input device, then an empty line.
set -e

/bin/busybox --install -s /bin
mount -t devtmpfs devtmpfs /dev
mount -t sysfs sysfs /sys
insmod /modules/evdev.ko
insmod /modules/hid.ko
insmod /modules/uhid.ko

exec 3<>/dev/uhid </dev/ttyS1 >/dev/ttyS1
stty raw -echo
echo

# uhid takes one request per write.
forward_request() {
  read -r request_hex
  echo "$request_hex" | xxd -r -p >/request
  dd if=/request bs=8192 status=none >&3
}

# The first request creates the HID device, asynchronously. Loading its driver afterwards makes the probe
# synchronous, so that every input device exists when insmod returns.
forward_request
until [ -n "$(ls /sys/bus/hid/devices)" ]; do sleep 0.1; done
insmod /modules/hid-generic.ko

file_descriptors=
next_file_descriptor=4
for node in /sys/bus/hid/devices/*/input/input*/event*; do
  [ -e "$node" ] || continue
  eval "exec $next_file_descriptor<>/dev/input/${node##*/}"
  file_descriptors="$file_descriptors $next_file_descriptor"
  next_file_descriptor=$((next_file_descriptor + 1))
  echo "$(cat "$node/device/name"):$(cat "$node/device/capabilities/key")"
done
echo

# The kernel queues a report's events during the write. The marker makes each queue non-empty, so that one
# read returns all of its events and never blocks.
while true; do
  forward_request
  for file_descriptor in $file_descriptors; do
    dd if=/marker status=none >&"$file_descriptor"
    dd bs=8192 count=1 status=none <&"$file_descriptor" | xxd -p -c 8192
  done
  echo
done
