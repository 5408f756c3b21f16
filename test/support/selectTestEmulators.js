// Import this before dev/emulators/settings.js, which reads the variable when it loads.
process.env.ARCBOOK_EMULATORS ??= 'test';
