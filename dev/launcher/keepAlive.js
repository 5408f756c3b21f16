// The script that `firebase emulators:exec` runs. It exits when its standard input closes.
process.stdin.resume();
