import fc from 'fast-check';

// The same cases on every run, so that a failure can be had again. SEED tries others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027) });
