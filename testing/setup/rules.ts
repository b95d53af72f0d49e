import fc from 'fast-check';

// Seeded, so that a failure repeats. SEED=123 tries other inputs.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });
