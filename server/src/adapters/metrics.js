import cluster from 'node:cluster';
import { once } from 'node:events';
import { AggregatorRegistry, collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

const ASK = 'metrics?';

/** Lets a worker ask for the sum of all workers' metrics. Call it in the primary process. */
export function aggregateWorkerMetrics() {
  const aggregator = new AggregatorRegistry();
  cluster.on('message', async (worker, message) => {
    if (message === ASK) worker.send({ metrics: await aggregator.clusterMetrics().catch(() => '') });
  });
}

/** Labels hold route patterns and job names, never ids or text.  */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers,
  });
  const errors = new Counter({
    name: 'errors_total',
    help: 'Unexpected errors',
    labelNames: ['where'],
    registers,
  });
  const sockets = new Gauge({ name: 'sockets_connected', help: 'Open sockets', registers });
  if (cluster.isWorker) {
    AggregatorRegistry.setRegistries(registry);
    // Constructing one is what makes a worker answer the primary.
    new AggregatorRegistry();
  }

  return {
    requests,
    errors,
    sockets,
    /** @returns {Promise<string>} In Prometheus's text format. */
    async render() {
      if (!cluster.isWorker) return registry.metrics();
      process.send?.(ASK);
      for (;;) {
        const [message] = await once(process, 'message');
        if (typeof message?.metrics === 'string') return message.metrics;
      }
    },
  };
}

/** @typedef {ReturnType<typeof createMetrics>} Metrics */
