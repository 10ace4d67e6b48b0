// Preloaded into a server process by serverProcess.js.
process.on('message', () => {
  const { user, system } = process.cpuUsage();
  process.send({
    cpuTimeMs: (user + system) / 1000,
    residentBytes: process.memoryUsage.rss(),
  });
});

// The server must not outlive a test or a benchmark that was interrupted.
process.on('disconnect', () => process.exit());
